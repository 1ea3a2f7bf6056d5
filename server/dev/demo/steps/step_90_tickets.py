"""Support tickets in every status."""

from dataclasses import dataclass

from dev.demo.context import DemoContext
from dev.demo.images import draw_screenshot
from pathloom.domain.support.schemas import TicketCreation
from pathloom.domain.support.service import close_ticket, create_ticket, reply_to_ticket

REPLY_DELAY_DAYS = 0.13


@dataclass(frozen=True)
class DemoTicket:
    author_email: str
    day: float
    subject: str
    messages: list[str]
    """The author's and the operator's, in turn."""
    is_closed: bool = False
    screenshot_rows: list[str] | None = None


TICKETS = [
    DemoTicket(
        "ama@northgate.example",
        -21,
        "Adding a second campus",
        [
            "Can one import put students into different classes?",
            "Yes. Add a column named group, with a path such as Year 12/Class 1.",
            "That worked, thank you.",
        ],
        is_closed=True,
    ),
    DemoTicket(
        "ama@northgate.example",
        -3,
        "Phone numbers missing after import",
        [
            "Three students came in without their phone numbers. The preview is attached.",
            "Your spreadsheet shortened them to 2.33244E+11. Format the phone column as text "
            "before you save the file, and the digits will stay.",
        ],
        screenshot_rows=[f"Row {number}: added without a phone" for number in (7, 12, 31)],
    ),
    DemoTicket(
        "elodie@northgate.example",
        -6,
        "Can I finish a test on another phone?",
        [
            "I started Work Styles on my brother's phone. Will I lose my answers?",
            "Your answers are saved. Sign in on any phone and tap Continue.",
        ],
    ),
    DemoTicket(
        "efua@akoma.example",
        -1.2,
        "How long does a payout take?",
        ["We would like to withdraw to mobile money before the end of term. When should we ask?"],
    ),
    DemoTicket(
        "daniel@northgate.example",
        -0.2,
        "I cannot see the Engineering group",
        ["I teach Engineering from this week, but my Groups tab shows only Year 12."],
        screenshot_rows=["Year 12", "Class 1", "Class 2", "Class 3"],
    ),
]


async def seed_data(demo: DemoContext) -> None:
    for ticket in TICKETS:
        await seed_ticket(demo, ticket)


async def seed_ticket(demo: DemoContext, ticket: DemoTicket) -> None:
    author, operator = await demo.get_principal(ticket.author_email), await demo.get_operator()
    body, *replies = ticket.messages
    rows = ticket.screenshot_rows
    created = await create_ticket(
        demo.db_session,
        author,
        TicketCreation(subject=ticket.subject, body=body),
        screenshot_upload=draw_screenshot("Northgate College", rows) if rows else None,
        current_time=demo.get_time(days=ticket.day),
    )
    for number, reply in enumerate(replies, start=1):
        sender = operator if number % 2 else author
        sent_at = demo.get_time(days=ticket.day + number * REPLY_DELAY_DAYS)
        await reply_to_ticket(demo.db_session, sender, created.id, reply, sent_at)
    if ticket.is_closed:
        await close_ticket(demo.db_session, author, created.id, demo.get_time(days=ticket.day + 1))
