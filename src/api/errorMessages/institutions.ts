import type { ErrorMessages } from './types';

export const institutionsMessages = {
  invalid_image: 'This is not a PNG or JPG image. Choose another one.',
  too_many_pixels: 'This image is too large. Choose one of at most 4,096 pixels a side.',
  last_admin: 'This is the only administrator. Add another one first.',
  invitation_not_open: 'This invitation was already accepted or revoked.',
} satisfies ErrorMessages;
