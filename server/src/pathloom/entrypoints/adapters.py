import socketio

from pathloom.adapters.payment_verifier import ReferencePaymentVerifier
from pathloom.adapters.smtp import SmtpMailSender
from pathloom.adapters.socket_events import SocketEventPublisher
from pathloom.core.adapters import Adapters
from pathloom.core.clock import SystemClock
from pathloom.core.database import create_database_engine
from pathloom.entrypoints.settings import ProductionSettings

# A slow query must not hold one of the few pooled connections after its client has timed out.
STATEMENT_TIMEOUT_MS = 60_000


def create_production_adapters(
    settings: ProductionSettings, socket_manager: socketio.AsyncRedisManager
) -> Adapters:
    engine = create_database_engine(
        settings.database_url, statement_timeout_ms=STATEMENT_TIMEOUT_MS
    )
    clock = SystemClock()
    return Adapters(
        engine=engine,
        clock=clock,
        event_publisher=SocketEventPublisher(engine, clock, socket_manager),
        mail_sender=SmtpMailSender(settings.smtp_url, settings.mail_from),
        payment_verifier=ReferencePaymentVerifier(),
    )
