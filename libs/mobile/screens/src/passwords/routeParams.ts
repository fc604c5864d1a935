export type PasswordsRouteParams = {
  Passwords: undefined;
  PasswordCheck: undefined;
  PasswordDetail: { entryId: string };
  PasswordEditor: { entryId?: string } | undefined;
};
