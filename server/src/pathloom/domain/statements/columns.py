"""Finds a statement's columns by their headings."""

import re
from dataclasses import dataclass

from pathloom.domain.statements.amounts import find_currency_code
from pathloom.domain.statements.errors import StatementColumnsMissingError

# Headings in lower case, letters only. Where a statement has several, the earliest here wins.
HEADINGS = {
    "amount": (
        "credit credits creditamount paidin moneyin deposit deposits amountreceived haben crédit "
        "amount transactionamount gross betrag umsatz montant importe valor bedrag"
    ),
    "currency": "currency currencycode ccy währung waehrung devise moneda",
    "transaction_id": (
        "transactionid transactionno transactionnumber txnid transid financialtransactionid "
        "receiptno receiptnumber bankreference transactionreference"
    ),
    "date": (
        "date transactiondate bookingdate postingdate valuedate completiontime datum buchungstag "
        "fecha"
    ),
    "direction": "drcr crdr debitcredit creditdebit dc direction sollhaben transactiontype type",
    "status": "status transactionstatus state",
}


@dataclass(frozen=True)
class StatementColumns:
    header_index: int
    indexes: dict[str, int]

    def get_cell(self, row: list[str], column_name: str) -> str:
        index = self.indexes.get(column_name)
        return row[index] if index is not None and index < len(row) else ""


def find_columns(rows: list[list[str]]) -> StatementColumns:
    """Take the first row that names an amount column as the header."""
    for row_index, row in enumerate(rows):
        headings = [_normalize_heading(cell) for cell in row]
        indexes: dict[str, int] = {}
        for column_name, aliases in HEADINGS.items():
            for alias in aliases.split():
                if alias in headings:
                    indexes.setdefault(column_name, headings.index(alias))
        # A summary line above the table, such as "Credits, 120.00", has only one known heading.
        is_summary_line = len(indexes) == 1 and re.search(r"\d", "".join(row))
        if "amount" in indexes and not is_summary_line:
            return StatementColumns(row_index, indexes)
    raise StatementColumnsMissingError("no row has an amount or credit heading")


def _normalize_heading(cell: str) -> str:
    """Reduce "Amount (GHS)" to "amount"."""
    words = re.findall(r"[^\W\d_]+", cell.casefold())
    return "".join(word for word in words if not find_currency_code(word))
