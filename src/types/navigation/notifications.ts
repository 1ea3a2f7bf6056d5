export type NotificationsParams = {
  Notifications: undefined;
  FailedDeliveries: undefined;
};
