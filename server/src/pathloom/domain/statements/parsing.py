"""Reads the incoming money of a bank or mobile money statement."""

import hashlib
import re
from collections import Counter
from dataclasses import dataclass

from pathloom.core.csv_files import read_csv_rows
from pathloom.domain.payments.references import find_references
from pathloom.domain.statements.amounts import find_currency_code, is_debit, parse_statement_amount
from pathloom.domain.statements.columns import StatementColumns, find_columns
from pathloom.domain.statements.errors import StatementTooLongError
from pathloom.domain.statements.statuses import is_outgoing_or_unsettled, is_received

MAX_ROW_COUNT = 5000
# "2.33244E+11" is not an ID: a spreadsheet has dropped its last digits.
TRANSACTION_ID_PATTERN = re.compile(r"\w[\w ./:#-]{0,119}")


@dataclass(frozen=True)
class StatementRow:
    row_number: int
    references: list[str]
    amount: int | None
    """None if the cell is not an amount of `currency`."""
    currency: str
    external_ref: str
    has_derived_ref: bool
    is_received: bool
    """False if the row's direction or status leaves open whether the money arrived."""


def parse_statement(content: bytes, account_currency: str) -> list[StatementRow]:
    """Return the incoming rows. `account_currency` applies where the file names no currency."""
    rows = read_csv_rows(content)
    _check_row_count(rows)
    columns = find_columns(rows)
    header = rows[columns.header_index]
    amount_heading = columns.get_cell(header, "amount")
    occurrence_counts: Counter[str] = Counter()
    statement_rows = []
    for row_index in range(columns.header_index + 1, len(rows)):
        row = rows[row_index]
        amount_text = columns.get_cell(row, "amount")
        currency_text = f"{columns.get_cell(row, 'currency')} {amount_text} {amount_heading}"
        currency = find_currency_code(currency_text) or account_currency
        # After an unquoted delimiter, the amount cell holds part of the amount or another value.
        has_extra_cells = any(row[len(header) :])
        amount = None if has_extra_cells else parse_statement_amount(amount_text, currency)
        direction, status = columns.get_cell(row, "direction"), columns.get_cell(row, "status")
        is_credit = amount_text != "" and amount != 0 and not is_debit(amount_text)
        if not is_credit or is_outgoing_or_unsettled(direction, status):
            continue
        references = sorted(find_references("|".join(row)))
        identity = f"{columns.get_cell(row, 'date')} {references} {amount} {currency}"
        occurrence_counts[identity] += 1
        transaction_id = _get_transaction_id(columns, row)
        external_ref = transaction_id or _derive_transaction_id(
            identity, occurrence_counts[identity]
        )
        statement_rows.append(
            StatementRow(
                row_index + 1,
                references,
                amount,
                currency,
                external_ref,
                has_derived_ref=transaction_id is None,
                is_received=is_received(direction, status),
            )
        )
    return statement_rows


def _check_row_count(rows: list[list[str]]) -> None:
    row_count = sum(any(row) for row in rows) - 1
    if row_count > MAX_ROW_COUNT:
        raise StatementTooLongError(
            f"row_count {row_count} exceeds {MAX_ROW_COUNT}", max_row_count=MAX_ROW_COUNT
        )


def _get_transaction_id(columns: StatementColumns, row: list[str]) -> str | None:
    """Ignore a cell with the payer's own reference: two transfers can carry the same one."""
    cell = columns.get_cell(row, "transaction_id")
    return cell if TRANSACTION_ID_PATTERN.fullmatch(cell) and not find_references(cell) else None


def _derive_transaction_id(identity: str, occurrence_number: int) -> str:
    """Give a row without an ID one that is the same when the statement is imported again."""
    digest = hashlib.sha256(f"{identity} {occurrence_number}".encode()).hexdigest()
    return f"ROW-{digest[:16].upper()}"
