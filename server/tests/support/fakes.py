from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.current_time = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)

    def get_current_time(self):
        return self.current_time

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


class RecordingEventPublisher:
    def __init__(self):
        self.events = []

    def publish_event(self, event):
        self.events.append(event)

    async def wait_until_drained(self):
        pass


class RecordingMailSender:
    """Keeps accepted messages. Set `error` to a MailDeliveryError to refuse them instead."""

    sender_address = "no-reply@pathloom.example"

    def __init__(self):
        self.messages = []
        self.error = None

    async def send_mail(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
