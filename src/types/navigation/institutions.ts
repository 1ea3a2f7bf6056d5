export type InstitutionsParams = {
  InstitutionWizard: undefined;
  InstitutionSettings: undefined;
  InstitutionDetails: undefined;
  Branding: undefined;
  Staff: undefined;
  InviteStaff: { role: 'mentor' } | undefined;
  StaffMember: { membershipId: string };
  StaffAccess: { membershipId: string };
  AuditLog: undefined;
};
