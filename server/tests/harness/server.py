"""The real API on a copy of a template database.

Routes under /harness let a test read mail, move the clock and run a job.
"""

import asyncio
import socket
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import uvicorn
from fastapi import FastAPI

from dev.application import create_dev_application
from dev.databases import create_scratch_database
from dev.fakes.mail_sender import get_mail_text
from dev.settings import create_dev_settings
from pathloom.jobs.definitions.deliver_mail import deliver_mail
from pathloom.jobs.job import run_job
from pathloom.jobs.schedule import load_schedule
from tests.support.fakes import RecordingMailSender


class OffsetClock:
    offset = timedelta()

    def get_current_time(self):
        return datetime.now(UTC) + self.offset


def create_harness_app(settings):
    clock, mail_sender = OffsetClock(), RecordingMailSender()
    api, adapters = create_dev_application(settings, clock, mail_sender)
    harness = FastAPI(openapi_url=None)

    @harness.get("/harness/mails")
    async def list_mails(recipient: str):
        await deliver_mail(settings, adapters)
        return [
            {"subject": message["Subject"], "text": get_mail_text(message)}
            for message in mail_sender.messages
            if message["To"].addresses[0].addr_spec == recipient
        ]

    @harness.post("/harness/clock")
    async def advance_clock(milliseconds: int):
        clock.offset += timedelta(milliseconds=milliseconds)

    @harness.post("/harness/jobs/{job_name}")
    async def run_named_job(job_name: str):
        await run_job(load_schedule()[job_name], settings, adapters)

    harness.mount("/", api)
    return harness, adapters


@asynccontextmanager
async def run_test_server(template_name):
    async with create_scratch_database(template_name) as database_url:
        listener = socket.create_server(("127.0.0.1", 0))
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        port = listener.getsockname()[1]
        app, adapters = create_harness_app(create_dev_settings(database_url, port))
        config = uvicorn.Config(
            app, log_level="warning", timeout_keep_alive=600, timeout_graceful_shutdown=2
        )
        server = uvicorn.Server(config)
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{port}"
        server.should_exit = True
        await server_task
        await adapters.event_publisher.wait_until_drained()
        await adapters.engine.dispose()
