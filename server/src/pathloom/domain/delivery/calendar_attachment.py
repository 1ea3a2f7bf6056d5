from email.message import EmailMessage

from icalendar import Calendar, vCalAddress


def attach_calendar_file(message: EmailMessage, calendar_file: str, sender_address: str) -> None:
    """Add `sender_address` as the organizer, which RFC 5546 requires of PUBLISH and CANCEL."""
    calendar = Calendar.from_ical(calendar_file.encode())
    for event in calendar.walk("VEVENT"):
        event["ORGANIZER"] = vCalAddress.new(sender_address)
    message.add_attachment(
        calendar.to_ical().decode(),
        "calendar",
        filename="session.ics",
        params={"method": str(calendar["METHOD"])},
    )
