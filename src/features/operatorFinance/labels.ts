import type { Schemas } from '@/api/types';

export const RESOLUTION_OPTIONS = [
  { value: false, label: 'To do' },
  { value: true, label: 'Done' },
];

export const RETURN_REASONS: Record<Schemas['ReturnReason'], string> = {
  paid_twice: 'Paid twice',
  wrong_amount: 'Wrong amount or currency',
  not_payable: 'Expired or cancelled',
};
