export type SettingsRouteParams = {
  Settings: undefined;
  ChangePin: undefined;
  EnableBiometrics: undefined;
  ChangeAppPassword: undefined;
  ResetAppPassword: undefined;
  ConfirmAppPassword: undefined;
  JoinAccount: undefined;
  RenewSignIn: undefined;
  DeleteAllData: undefined;
  RecentlyDeleted: undefined;
  Privacy: undefined;
  About: undefined;
};
