import type { Schemas } from '@/api/types';

import { RETURN_REASONS } from './labels';

type StatementRow = Schemas['StatementRowResult'];

/** In display order: what needs the operator's attention comes first. */
export const SECTIONS = {
  unmatched: { order: 1, title: 'Left for you to check', tone: 'danger' },
  to_return: { order: 2, title: 'To return', tone: 'warning' },
  confirmed: { order: 3, title: 'Exact matches', tone: 'success' },
  already_recorded: { order: 4, title: 'Already recorded', tone: 'muted' },
} as const;

type Section = (typeof SECTIONS)[keyof typeof SECTIONS];

const OUTCOMES: Record<StatementRow['outcome'], { section: Section; text: string }> = {
  confirmed: { section: SECTIONS.confirmed, text: 'Reference and amount match' },
  to_return: { section: SECTIONS.to_return, text: 'Cannot fund its payment' },
  already_recorded: { section: SECTIONS.already_recorded, text: 'Recorded earlier' },
  no_reference: { section: SECTIONS.unmatched, text: 'No payment reference in this row' },
  unknown_reference: { section: SECTIONS.unmatched, text: 'No payment has this reference' },
  several_references: { section: SECTIONS.unmatched, text: 'One transfer names several payments' },
  unreadable_amount: { section: SECTIONS.unmatched, text: 'The amount cannot be read' },
  unknown_status: {
    section: SECTIONS.unmatched,
    text: 'Its status or type does not say that the money arrived',
  },
  amount_conflict: {
    section: SECTIONS.unmatched,
    text: 'Its transaction ID is recorded with another amount',
  },
  transaction_reused: {
    section: SECTIONS.unmatched,
    text: 'Its transaction ID belongs to another payment',
  },
  institution_suspended: { section: SECTIONS.unmatched, text: 'The institution is suspended' },
};

export function getSection(row: StatementRow): Section {
  return OUTCOMES[row.outcome].section;
}

export function describeOutcome({
  outcome,
  returnReason,
  hasTransactionId,
  matchesManualRecord,
}: StatementRow): string {
  if (matchesManualRecord) {
    return 'Matches money that was entered by hand';
  }
  if (returnReason === 'paid_twice' && !hasTransactionId) {
    return 'Paid twice, or imported before a spreadsheet changed its date or ID. Check with your bank.';
  }
  return returnReason ? RETURN_REASONS[returnReason] : OUTCOMES[outcome].text;
}

export function countRows(rows: StatementRow[], section: Section): number {
  return rows.filter(row => getSection(row) === section).length;
}
