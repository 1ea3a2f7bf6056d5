from pathloom.domain.notifications.models import Notification, NotificationChannel, NotificationKind

# Mail about payments, mentoring and support is private to its recipient.
IS_STAFF_VISIBLE_MAIL = (Notification.channel == NotificationChannel.EMAIL) & Notification.kind.in_(
    [NotificationKind.INVITE, NotificationKind.REMINDER, NotificationKind.RESULT]
)
