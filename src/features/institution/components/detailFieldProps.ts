export const NAME_FIELD_PROPS = {
  name: 'name',
  label: 'Name of your center',
  autoCapitalize: 'words',
  autoComplete: 'organization',
  enterKeyHint: 'done',
} as const;

export const CURRENCY_FIELD_PROPS = {
  name: 'currency',
  label: 'Currency',
  icon: 'cash-multiple',
  hint: 'You can change it until your first subscription.',
} as const;

export const TIME_ZONE_FIELD_PROPS = {
  name: 'timeZone',
  label: 'Time zone',
  icon: 'clock-outline',
  hint: 'Deadlines and reminders follow it.',
} as const;
