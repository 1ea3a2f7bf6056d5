export type PaymentListName = 'all' | 'purchases' | 'sales' | 'pending';

export type MoneyParams = {
  CatalogDetail: { assessmentId: string };
  /** Both purchase flows return to the screen that opened them. */
  AttemptCheckout: { attemptId: string };
  InstitutionPurchase: { subscriptionId: string; missingSeatCount?: number };
  PaymentProgress: { paymentId: string };
  PaymentDetail: { paymentId: string };
  PaymentHistory: { listName?: PaymentListName } | undefined;
  Withdrawals: undefined;
  WithdrawalRequest: undefined;
  PendingPayments: undefined;
  RefundablePayments: undefined;
  OperatorPayment: { paymentId: string };
  StatementImport: undefined;
  MoneyToReturn: undefined;
  PayoutQueue: undefined;
  Currencies: undefined;
  CurrencyEditor: { currencyCode: string };
};
