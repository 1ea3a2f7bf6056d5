export type MoneyParams = {
  CatalogDetail: { assessmentId: string };
  /** Both purchase flows return to the screen that opened them. */
  AttemptCheckout: { attemptId: string };
  InstitutionPurchase: { subscriptionId: string; missingSeatCount?: number };
  PendingPayments: undefined;
  PayoutQueue: undefined;
  Currencies: undefined;
};
