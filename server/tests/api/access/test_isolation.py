"""Calls every route from outside its scope, with the IDs of a demo candidate and related rows.

Each ID field takes a turn at holding the foreign ID while the others hold the caller's own, so a
route that checks only one of its IDs fails too.
"""

import pytest
from sqlalchemy import Text, cast, func, select

from pathloom.api.policies import MEMBER_ROLES
from pathloom.domain.access.roles import Role
from pathloom.domain.audit.models import AuditEntry
from pathloom.domain.audit_log.categories import ACTIONS_BY_CATEGORY, AuditCategory
from pathloom.domain.institutions.models import Institution
from pathloom.migrations.metadata import load_metadata
from tests.api.access.target_ids import TARGET_EMAIL, fetch_target_ids

pytestmark = pytest.mark.usefixtures("system_time")

TABLES = load_metadata().tables
EXPORT_ACTIONS = ACTIONS_BY_CATEGORY[AuditCategory.EXPORTS]
PLATFORM_RESOURCES = {"assessment", "item", "occupation"}
# A manager may use these, whichever groups they manage.
INSTITUTION_RESOURCES = {"subscription", "template"}


@pytest.fixture
def engine(demo_engine):
    return demo_engine


@pytest.fixture
async def target(find_member, sign_in):
    member = await find_member(TARGET_EMAIL)
    await sign_in(member)
    return member


@pytest.fixture
async def target_ids(target, fetch_all):
    ids_by_resource = await fetch_target_ids(fetch_all, target)
    return {resource: ids[0] for resource, ids in ids_by_resource.items()}


@pytest.fixture
def create_out_of_scope_client(factory, sign_in):
    """Return a client of a new member, and the IDs of rows that this member may use."""

    async def create_member_with_rows(institution, role):
        group = await factory.create_group(institution)
        member = await factory.create_member(institution, role, groups=[group])
        candidate = await factory.create_member(institution, "candidate", groups=[group])
        mentor = await factory.create_member(institution, "mentor")
        subscription = await factory.create_subscription(institution, seats_remaining=1000)
        assignment = await factory.create_assignment(subscription)
        await factory.create_attempt(assignment, candidate)
        own_rows = {
            "assignment": assignment,
            "candidate": member if role is Role.CANDIDATE else candidate,
            "group": group,
            "membership": mentor,
            "mentor": mentor,
            "subscription": subscription,
        }
        return await sign_in(member), {resource: row.id for resource, row in own_rows.items()}

    return create_member_with_rows


@pytest.fixture
def hash_tables(fetch_all):
    async def hash_every_table(own_ids):
        statements = {
            name: select(func.sum(func.hashtext(cast(table.table_valued(), Text))))
            for name, table in TABLES.items()
        }
        # The walk exports the caller's own data, which is audited.
        is_own_export = AuditEntry.action.in_(EXPORT_ACTIONS) & (
            AuditEntry.subject_id.is_(None) | AuditEntry.subject_id.in_(own_ids.values())
        )
        statements["audit_entries"] = statements["audit_entries"].where(~is_own_export)
        return {name: await fetch_all(statement) for name, statement in statements.items()}

    return hash_every_table


@pytest.fixture
def find_violations(
    protected_operations, create_out_of_scope_client, target, target_ids, hash_tables
):
    async def walk_routes(institution, role, shared_resources):
        client, own_ids = await create_out_of_scope_client(institution, role)
        private_values = [target.email, target.full_name] + [
            str(row_id)
            for resource, row_id in target_ids.items()
            if resource not in shared_resources
        ]
        initial_hashes = await hash_tables(own_ids)
        violations = []
        for operation in protected_operations:
            if role not in operation.policy.roles:
                continue
            for field, ids in list_probes(operation, target_ids, own_ids, shared_resources):
                response = await operation.send_request(client, ids)
                has_leaked = response.is_success and any(
                    value in response.text for value in private_values
                )
                if has_leaked or response.status_code not in get_allowed_statuses(field):
                    violations.append(
                        f"{operation} with {field and field.name}: {response.text[:150]}"
                    )
        final_hashes = await hash_tables(own_ids)
        return violations + [
            f"{name} changed" for name in TABLES if final_hashes[name] != initial_hashes[name]
        ]

    return walk_routes


def get_allowed_statuses(foreign_field):
    """A foreign ID is refused, except that as a filter it may select nothing instead."""
    is_filter = foreign_field is None or foreign_field.location == "query"
    return (200, 404) if is_filter else (403, 404)


def list_probes(operation, target_ids, own_ids, shared_resources):
    """Yield the field that holds a foreign ID, or None for a plain read, and the IDs to send."""
    id_fields = [field for field in operation.fields if field.is_id]
    required_ids = {
        field.name: (target_ids | own_ids)[field.resource]
        for field in id_fields
        if field.is_required
    }
    if operation.method == "GET":
        yield None, required_ids
    for field in id_fields:
        if field.resource not in shared_resources:
            yield field, required_ids | {field.name: target_ids[field.resource]}


@pytest.mark.parametrize("role", MEMBER_ROLES)
async def test_member_of_another_institution_reads_and_changes_nothing(
    find_violations, institution, role
):
    assert await find_violations(institution, role, PLATFORM_RESOURCES) == []


async def test_manager_of_a_sibling_group_reads_and_changes_nothing(
    find_violations, target, fetch_all
):
    [institution] = await fetch_all(select(Institution).filter_by(id=target.institution_id))

    assert (
        await find_violations(
            institution, Role.GROUP_MANAGER, PLATFORM_RESOURCES | INSTITUTION_RESOURCES
        )
        == []
    )


@pytest.mark.parametrize("role", [Role.CANDIDATE, Role.MENTOR])
async def test_unrelated_member_of_the_institution_reads_and_changes_nothing(
    find_violations, target, fetch_all, role
):
    [institution] = await fetch_all(select(Institution).filter_by(id=target.institution_id))

    assert (
        await find_violations(institution, role, PLATFORM_RESOURCES | {"mentor", "template"}) == []
    )
