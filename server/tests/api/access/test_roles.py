"""Walks every route in the OpenAPI file, so a new route is covered without a new test."""

import pytest

from pathloom.domain.access.roles import Role

PUBLIC_OPERATIONS = {
    "GET /branding/{code}",
    "GET /health/live",
    "GET /health/ready",
    "GET /logos/{institution_id}/{digest}",
    "GET /open",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/mfa/recover",
    "POST /auth/mfa/setup",
    "POST /auth/mfa/verify",
    "POST /auth/password/forgot",
    "POST /auth/password/reset",
    "POST /auth/refresh",
    "POST /auth/register",
    "POST /auth/register/confirm",
    "POST /codes/lookup",
    "POST /invitations/redeem",
}
ADMIN_PREFIXES = (
    "/audit-entries",
    "/catalog",
    "/finance",
    "/ledger-entries",
    "/staff",
    "/subscriptions",
    "/thread-reports",
    "/withdrawals",
)


async def find_operations_without_status(operations, client, expected_status):
    return [
        str(operation)
        for operation in operations
        if (await operation.send_request(client, {})).status_code != expected_status
    ]


def test_every_route_declares_a_policy_or_is_listed_as_public(operations):
    assert {str(operation) for operation in operations if not operation.policy} == PUBLIC_OPERATIONS


@pytest.mark.parametrize(
    ("prefixes", "role"), [("/operator/", Role.OPERATOR), (ADMIN_PREFIXES, Role.ADMIN)]
)
def test_privileged_routes_admit_one_role(protected_operations, prefixes, role):
    privileged_operations = [
        operation for operation in protected_operations if operation.path.startswith(prefixes)
    ]

    assert {operation.policy.roles for operation in privileged_operations} == {(role,)}


async def test_anonymous_caller_is_refused_everywhere(protected_operations, anonymous_client):
    assert await find_operations_without_status(protected_operations, anonymous_client, 401) == []


@pytest.mark.parametrize("role", [*Role, None])
async def test_wrong_role_is_refused_everywhere(
    protected_operations, factory, institution, sign_in, role
):
    if role in (Role.OPERATOR, None):
        account = await factory.create_user(is_operator=role is Role.OPERATOR)
    else:
        account = await factory.create_member(institution, role)
    forbidden_operations = [
        operation for operation in protected_operations if role not in operation.policy.roles
    ]

    assert (
        await find_operations_without_status(forbidden_operations, await sign_in(account), 403)
        == []
    )
