import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Answer, Attempt
from pathloom.domain.catalog.models import Item
from pathloom.jobs.definitions.expire_attempts import JOB as EXPIRY_JOB


class AttemptDriver:
    """Calls the routes of one attempt as its candidate. Items are named by their index."""

    def __init__(self, client, attempt, item_ids, fetch_all):
        self.client = client
        self.attempt = attempt
        self.item_ids = item_ids
        self.fetch_all = fetch_all
        self.url = f"/attempts/{attempt.id}"

    def build_answers(self, selections, revision=1):
        return [
            {"itemId": str(item_id), "optionIndexes": option_indexes, "revision": revision}
            for item_id, option_indexes in zip(self.item_ids, selections, strict=False)
        ]

    async def start_attempt(self):
        return await self.client.post(f"{self.url}/start")

    async def save_answer(self, item_index, option_indexes, revision=1):
        return await self.client.put(
            f"{self.url}/answers/{self.item_ids[item_index]}",
            json={"optionIndexes": option_indexes, "revision": revision},
        )

    async def submit_attempt(self, *selections, revision=1):
        body = {"answers": self.build_answers(selections, revision)} if selections else None
        return await self.client.post(f"{self.url}/submit", json=body)

    async def get_summary(self):
        return (await self.client.get(self.url)).json()

    async def fetch_row(self):
        [row] = await self.fetch_all(select(Attempt).where(Attempt.id == self.attempt.id))
        return row

    async def fetch_selections(self):
        return await self.fetch_all(
            select(Answer.option_indexes)
            .join(Item)
            .where(Answer.attempt_id == self.attempt.id)
            .order_by(Item.position)
        )


@pytest.fixture
def create_assignment(factory, institution):
    """Assign a 20-minute assessment, of two likert5 items by default, that closes in 7 days."""

    async def create(*, items=({}, {}), is_timed=False, **overrides):
        assessment = await factory.create_assessment(items=items, is_timed=is_timed)
        subscription = await factory.create_subscription(institution, assessment)
        return await factory.create_assignment(subscription, **overrides)

    return create


@pytest.fixture
def create_driver(factory, candidate, create_assignment, sign_in, fetch_all):
    async def create(assignment=None, *, owner=candidate, **overrides):
        assignment = assignment or await create_assignment()
        attempt = await factory.create_attempt(assignment, owner, **overrides)
        item_ids = await fetch_all(
            select(Item.id)
            .where(Item.assessment_id == assignment.assessment_id)
            .order_by(Item.position)
        )
        return AttemptDriver(await sign_in(owner), attempt, item_ids, fetch_all)

    return create


@pytest.fixture
def create_started_driver(create_driver):
    async def create(*arguments, **overrides):
        driver = await create_driver(*arguments, **overrides)
        (await driver.start_attempt()).raise_for_status()
        return driver

    return create


@pytest.fixture
async def driver(create_started_driver):
    return await create_started_driver()


@pytest.fixture
def run_expiry_job(settings, adapters):
    return lambda: EXPIRY_JOB.function(settings, adapters)
