export type PrivacyParams = {
  Privacy: undefined;
};
