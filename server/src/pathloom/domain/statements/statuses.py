"""Interprets the direction and status cells of a statement row. Either can be empty."""

import re

DEBIT_DIRECTIONS = {"d", "dr", "debit", "dbit", "s", "soll", "out", "withdrawal", "refund"}
# A direction cell can also hold a bank's own transaction type, such as "Transfer out".
OUTGOING_TYPE_PATTERN = re.compile(
    r"\b(out|sent)\b|outgoing|outward|debit|withdraw|refund|revers|return|chargeback", re.IGNORECASE
)
SETTLED_STATUSES = {
    "success",
    "successful",
    "succeeded",
    "complete",
    "completed",
    "settled",
    "cleared",
    "posted",
    "booked",
    "paid",
    "received",
    "credited",
    "gebucht",
    "umsatz gebucht",
    "réussi",
    "succès",
    "completado",
}
UNSETTLED_STATUSES = {
    "pending",
    "processing",
    "failed",
    "declined",
    "rejected",
    "cancelled",
    "canceled",
    "expired",
    "reversed",
    "refunded",
}


def is_outgoing_or_unsettled(direction: str, status: str) -> bool:
    is_outgoing = direction.casefold().rstrip(".") in DEBIT_DIRECTIONS
    return is_outgoing or status.casefold() in UNSETTLED_STATUSES


def is_received(direction: str, status: str) -> bool:
    """An unknown `status` can be another word for a failure, so it never counts as received."""
    is_settled = status == "" or status.casefold() in SETTLED_STATUSES
    return is_settled and not OUTGOING_TYPE_PATTERN.search(direction)
