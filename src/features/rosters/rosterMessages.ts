import type { Schemas } from '@/api/types';

type RowError = Schemas['RosterRowError'];

const ROW_ERROR_MESSAGES: Record<Exclude<RowError['code'], 'duplicate_in_file'>, string> = {
  too_many_cells: 'This row has more cells than there are columns. Look for an extra comma',
  not_a_candidate: 'The Role column says that this person is not a candidate',
  missing_email: 'The email address is missing',
  invalid_email: 'This is not an email address',
  missing_name: 'The name is missing',
  invalid_name: 'The name is too long or has unreadable characters',
  duplicate_in_institution: 'Already a candidate in your institution',
  invalid_group: 'The group name is too long or has unreadable characters',
  unknown_group: 'This row’s group does not exist. Ask an administrator to add it',
  group_too_deep: 'This row’s group would be too many levels deep',
};

export const PHONE_WARNING_MESSAGES: Record<Schemas['PhoneWarning'], string> = {
  invalid: 'The phone number is not valid. A foreign number needs + and its country code',
  scientific_notation:
    'The spreadsheet cut digits off this phone number. Format the column as text and type it again',
};

export function describeRowError({ code, firstRowNumber }: RowError): string {
  return code === 'duplicate_in_file'
    ? `Same email as row ${firstRowNumber}`
    : ROW_ERROR_MESSAGES[code];
}

export function formatRowErrors(errors: readonly RowError[]): string {
  return errors
    .map(error =>
      [`Row ${error.rowNumber}`, error.email, describeRowError(error)].filter(Boolean).join(' · '),
    )
    .join('\n');
}

export function getAddedLabel(isImported: boolean): string {
  return isImported ? 'Added' : 'Ready to add';
}
