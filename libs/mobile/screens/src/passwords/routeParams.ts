export type PasswordsRouteParams = {
  Passwords: undefined;
};
