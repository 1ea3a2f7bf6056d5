"""Which candidates a mentor may see, and which connections a principal may see."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership, MembershipStatus

MentorMembership = aliased(Membership, name="mentor")
CandidateMembership = aliased(Membership, name="candidate")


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


def select_visible_connections(principal: Principal) -> Select[Connection, Membership, Membership]:
    """Select connections with their `mentor` and `candidate`: for an admin all, else one's own."""
    statement = (
        select(Connection, MentorMembership, CandidateMembership)
        .join(MentorMembership, MentorMembership.id == Connection.mentor_id)
        .join(CandidateMembership, CandidateMembership.id == Connection.candidate_id)
        .where(
            Connection.institution_id == principal.institution_id,
            MentorMembership.status != MembershipStatus.ANONYMIZED,
            CandidateMembership.status != MembershipStatus.ANONYMIZED,
        )
    )
    if principal.role is Role.ADMIN:
        return statement
    own_id = Connection.mentor_id if principal.role is Role.MENTOR else Connection.candidate_id
    return statement.where(own_id == principal.membership_id)
