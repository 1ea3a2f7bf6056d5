from datetime import timedelta
from functools import partial

import httpx
import pytest

from dev.fakes.payment_verifier import FakePaymentVerifier
from dev.settings import create_dev_settings
from pathloom.api.app import create_app
from pathloom.api.batchers import create_batchers
from pathloom.core.adapters import Adapters
from pathloom.core.database import open_transaction
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.tokens import TokenKind, encode_token
from pathloom.domain.memberships.models import Membership
from pathloom.jobs.definitions.deliver_mail import deliver_mail
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, RecordingEventPublisher, RecordingMailSender

pytest_plugins = ["tests.support.database_fixtures", "tests.support.demo_fixtures"]


def create_fake_adapters(engine):
    return Adapters(
        engine=engine,
        clock=FakeClock(),
        event_publisher=RecordingEventPublisher(),
        mail_sender=RecordingMailSender(),
        payment_verifier=FakePaymentVerifier(),
    )


@pytest.fixture(scope="session")
def settings(database_url):
    return create_dev_settings(database_url)


@pytest.fixture
def adapters(engine):
    return create_fake_adapters(engine)


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def factory(engine, clock):
    return Factory(engine, clock)


@pytest.fixture
def begin_transaction(adapters):
    """For calling a service directly: `async with begin_transaction() as db_session`."""
    return partial(open_transaction, adapters.engine, adapters.event_publisher)


@pytest.fixture(scope="session")
def session_app(settings, session_engine):
    return create_app(settings, create_fake_adapters(session_engine))


@pytest.fixture
def app(session_app, adapters):
    """The API, built once because its routes are slow to build, with this test's adapters."""
    session_app.state.adapters = adapters
    session_app.state.batchers = create_batchers(adapters)
    return session_app


@pytest.fixture
def create_client(app):
    return partial(httpx.AsyncClient, transport=httpx.ASGITransport(app), base_url="http://api")


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def sign_in(create_client, factory, settings, clock):
    """Return a client for a Membership or a User. It stays signed in when the clock advances."""

    async def create_signed_in_client(account):
        is_member = isinstance(account, Membership)
        login_session = await factory.create_row(
            LoginSession,
            {
                "user_id": account.user_id if is_member else account.id,
                "membership_id": account.id if is_member else None,
                "is_mfa_verified": True,
                "idle_expires_at": clock.current_time + timedelta(days=3650),
            },
        )

        def add_access_token(request):
            access_token = encode_token(
                settings, TokenKind.ACCESS, login_session.id, clock.current_time
            )
            request.headers["Authorization"] = f"Bearer {access_token}"
            return request

        return create_client(auth=add_access_token)

    return create_signed_in_client


@pytest.fixture
async def institution(factory):
    return await factory.create_institution()


@pytest.fixture
async def admin(factory, institution):
    return await factory.create_member(institution, "admin")


@pytest.fixture
async def candidate(factory, institution):
    return await factory.create_member(institution, "candidate")


@pytest.fixture
async def admin_client(sign_in, admin):
    return await sign_in(admin)


@pytest.fixture
async def candidate_client(sign_in, candidate):
    return await sign_in(candidate)


@pytest.fixture
async def operator_client(sign_in, factory):
    return await sign_in(await factory.create_user(is_operator=True))


@pytest.fixture
def deliver_mails(settings, adapters):
    """Run the delivery job, and return every message that this test has sent so far."""

    async def run_delivery():
        await deliver_mail(settings, adapters)
        return adapters.mail_sender.messages

    return run_delivery
