export type SettingsRouteParams = {
  Settings: undefined;
};
