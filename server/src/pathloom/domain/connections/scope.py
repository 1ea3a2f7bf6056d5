"""Which candidates a mentor may see."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership


def select_connected_candidate_ids(mentor_id: UUID | InstrumentedAttribute[UUID]) -> Select[UUID]:
    """Select the current candidates who have an active connection with `mentor_id`."""
    connection, candidate = aliased(Connection), aliased(Membership)
    return (
        select(connection.candidate_id)
        .join(candidate, candidate.id == connection.candidate_id)
        .where(
            connection.mentor_id == mentor_id,
            connection.status == ConnectionStatus.ACTIVE,
            candidate.status.in_(CURRENT_STATUSES),
        )
    )
