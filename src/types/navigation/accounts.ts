export type AccountsParams = {
  SignIn: undefined;
  MfaVerify: { mfaToken: string };
  Account: undefined;
};
