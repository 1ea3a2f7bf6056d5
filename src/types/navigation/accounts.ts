/** Carried through the steps of a sign-in. */
export type LoginContinuation = {
  /** The link that the new session opens. */
  nextLinkPath?: string;
};

export type AccountsParams = {
  SignIn: LoginContinuation | undefined;
  Register: LoginContinuation | undefined;
  ForgotPassword: LoginContinuation & { email: string };
  MfaSetup: LoginContinuation & { mfaToken: string };
  MfaVerify: LoginContinuation & { mfaToken: string };
  MfaRecovery: LoginContinuation & { mfaToken: string };
  MfaReset: undefined;
  ChooseInstitution: undefined;
  EnterCode: { code: string } | undefined;
  InstitutionLink: { code: string };
  AssignmentLink: { code: string };
  Welcome: undefined;
  Memberships: undefined;
  Account: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};
