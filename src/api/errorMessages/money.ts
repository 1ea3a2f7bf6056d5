import type { ErrorMessages } from './types';

export const moneyMessages = {
  currency_not_configured: ({ currency }) =>
    `Prices in ${currency} are not set up yet. They appear once the platform adds an exchange rate.`,
  price_below_wholesale: 'The wholesale cost has changed and is now above this price.',
  pricing_model_unavailable: 'This assessment is not offered as a yearly subscription.',
  already_subscribed: 'You already subscribe to this assessment.',
  assessment_not_on_sale: 'This assessment is no longer on sale.',
  payment_not_due: 'There is nothing to pay. This assessment has closed or is already covered.',
  payment_method_unavailable: 'This way to pay is not available. Choose another one.',
  purchase_pending: 'Another order for this assessment is waiting. Pay or cancel it first.',
  payment_not_pending: 'This payment has already arrived, so it cannot be cancelled.',
  transaction_already_used: 'This transaction ID is already recorded for another payment.',
  transaction_amount_conflict:
    'This transaction ID is already recorded with another amount. If that was a mistake, dismiss it under Money to return first.',
  payment_not_refundable: 'Only a paid payment can be refunded, and only once.',
  purchase_already_used: 'This purchase has been used or renewed, so it cannot be refunded.',
  statement_columns_missing:
    'No amount column was found. Give the column of incoming money the heading Amount or Credit.',
  statement_too_long: ({ maxRowCount }) =>
    `A statement can have up to ${maxRowCount} rows. Export a shorter period and try again.`,
  withdrawal_below_minimum: 'The smallest withdrawal is 10.',
  insufficient_balance: 'This is more than your available balance.',
  withdrawal_pending: 'You already have a withdrawal in progress. Wait until it is paid.',
  withdrawal_status_changed: 'This withdrawal was already handled. The list is now up to date.',
  card_number_refused: 'Never enter a full card number. Only the last four digits are needed.',
} satisfies ErrorMessages;
