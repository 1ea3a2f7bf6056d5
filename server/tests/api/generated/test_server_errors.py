"""Sends requests generated from the OpenAPI file to a copy of the demo data, as every role.

Set FUZZ_SEED and FUZZ_REQUEST_COUNT (per operation) for another or a deeper run.
"""

import os
from dataclasses import dataclass
from functools import cache
from random import Random

import pytest
from sqlalchemy import select

from pathloom.domain.access.roles import Role
from pathloom.domain.attempts.models import Answer, Attempt, AttemptState
from pathloom.domain.payments.models import IncomingTransfer
from pathloom.domain.withdrawals.models import Withdrawal
from tests.api.access.operations import list_operations
from tests.api.access.target_ids import TARGET_EMAIL, fetch_target_ids
from tests.api.generated.requests import GeneratedRequest, generate_requests, load_schema
from tests.api.generated.values import derive_edge_requests, mix_in_real_values

pytestmark = pytest.mark.usefixtures("system_time")

SEED = int(os.environ.get("FUZZ_SEED", "1"))
REQUEST_COUNT = int(os.environ.get("FUZZ_REQUEST_COUNT", "4"))
MEMBER_EMAILS = {
    Role.ADMIN: "ama@northgate.example",
    Role.GROUP_MANAGER: "daniel@northgate.example",
    Role.MENTOR: "kwame@northgate.example",
    Role.CANDIDATE: TARGET_EMAIL,
}
DESTRUCTIVE_SUFFIXES = ("cancel", "unused", "deactivate", "/end", "suspend", "removals", "moves")


@dataclass
class Outcome:
    status_code: int
    request: GeneratedRequest
    error: Exception | None = None


@pytest.fixture
def engine(demo_engine):
    return demo_engine


@pytest.fixture(scope="module")
def generate_operation_requests(session_app):
    schema = load_schema(session_app.openapi())

    @cache
    def generate_once(method, path):
        return generate_requests(schema[path][method], seed=SEED, request_count=REQUEST_COUNT)

    return generate_once


@pytest.fixture
async def account(role, factory, find_member):
    if role in MEMBER_EMAILS:
        return await find_member(MEMBER_EMAILS[role])
    return await factory.create_user(is_operator=role is Role.OPERATOR)


@pytest.fixture
async def ids_by_resource(find_member, fetch_all):
    """Half of the attempt IDs and all of the item IDs are those of a test in progress."""
    target = await find_member(TARGET_EMAIL)
    ids = await fetch_target_ids(fetch_all, target)
    [attempt_id] = await fetch_all(
        select(Attempt.id).filter_by(candidate_id=target.id, state=AttemptState.STARTED)
    )
    ids["attempt"] += [attempt_id] * len(ids["attempt"])
    ids["item"] = await fetch_all(select(Answer.item_id).filter_by(attempt_id=attempt_id))
    ids["institution"] = [target.institution_id]
    ids["transfer"] = await fetch_all(select(IncomingTransfer.id))
    ids["withdrawal"] = await fetch_all(select(Withdrawal.id))
    return ids


@pytest.fixture
def admitted_operations(role, session_app):
    """The public operations run with the role None. Those that end a row's use run last."""
    operations = [
        operation for operation in list_operations(session_app) if role in list_roles(operation)
    ]
    return sorted(
        operations, key=lambda operation: (is_destructive(operation), operation.method == "GET")
    )


def list_roles(operation):
    return operation.policy.roles if operation.policy else [None]


def is_destructive(operation):
    return operation.method == "DELETE" or operation.path.endswith(DESTRUCTIVE_SUFFIXES)


async def send_requests(client, requests):
    """Return the outcomes, the accepted requests first."""
    outcomes = []
    for request in requests:
        try:
            outcomes.append(Outcome((await request.send_with(client)).status_code, request))
        except Exception as error:
            outcomes.append(Outcome(500, request, error))
    return sorted(outcomes, key=lambda outcome: outcome.status_code)


@pytest.mark.parametrize("role", [*Role, None])
async def test_no_request_causes_a_server_error(
    role, account, admitted_operations, generate_operation_requests, ids_by_resource, sign_in
):
    outcomes = []

    for operation in admitted_operations:
        # A login session per operation, because some end it and each has a rate limit.
        client = await sign_in(account)
        random = Random(f"{SEED} {operation}")
        requests = [
            mix_in_real_values(request, ids_by_resource, random)
            for request in generate_operation_requests(operation.method, operation.path)
        ]
        generated_outcomes = await send_requests(client, requests)
        outcomes += generated_outcomes
        # Every role passes the same validation, so one of them sends the edge values.
        if role is list_roles(operation)[0]:
            edge_requests = derive_edge_requests(outcome.request for outcome in generated_outcomes)
            outcomes += await send_requests(client, edge_requests)

    assert [outcome for outcome in outcomes if outcome.status_code >= 500] == []
