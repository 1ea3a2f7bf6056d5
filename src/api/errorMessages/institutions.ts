import type { ErrorMessages } from './types';

export const institutionsMessages = {
  invalid_image: 'This is not a PNG or JPG image. Choose another one.',
  too_many_pixels: 'This image is too large. Choose one of at most 4,096 pixels a side.',
  last_admin: 'This is the only administrator. Add another one first.',
  invitation_not_open: 'This invitation was already accepted or revoked.',
  awaiting_approval: 'You already have a center that is waiting for approval.',
  currency_locked: 'The currency cannot change after your first subscription.',
  staff_already_exists: ({ status }) =>
    status === 'deactivated'
      ? 'This person had that role before. Reactivate them at the end of the staff list.'
      : 'This person already has that role, or an invitation to it.',
} satisfies ErrorMessages;
