"""The real API and socket server, wired to stand-ins that need no Redis and no SMTP."""

import socketio
from starlette.types import ASGIApp

from dev.fakes.payment_verifier import FakePaymentVerifier
from pathloom.adapters.socket_events import SocketEventPublisher
from pathloom.api.app import create_app
from pathloom.api.sockets import create_socket_server, mount_socket_server
from pathloom.core.adapters import Adapters
from pathloom.core.clock import Clock
from pathloom.core.database import create_database_engine
from pathloom.core.mail import MailSender
from pathloom.core.settings import Settings


def create_dev_application(
    settings: Settings, clock: Clock, mail_sender: MailSender
) -> tuple[ASGIApp, Adapters]:
    engine = create_database_engine(settings.database_url)
    socket_manager = socketio.AsyncManager()
    adapters = Adapters(
        engine=engine,
        clock=clock,
        event_publisher=SocketEventPublisher(engine, clock, socket_manager),
        mail_sender=mail_sender,
        payment_verifier=FakePaymentVerifier(),
    )
    socket_server = create_socket_server(settings, socket_manager)
    app = mount_socket_server(create_app(settings, adapters), socket_server, settings, adapters)
    return app, adapters
