export type InstitutionsParams = {
  InstitutionWizard: undefined;
  InstitutionSettings: undefined;
  Branding: undefined;
  Staff: undefined;
};
