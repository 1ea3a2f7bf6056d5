import asyncio
import logging.config
from functools import cache

import socketio
from celery import Celery, signals

from pathloom.core.adapters import Adapters
from pathloom.entrypoints.adapters import create_production_adapters
from pathloom.entrypoints.json_logging import LOGGING_CONFIG
from pathloom.entrypoints.settings import ProductionSettings, load_settings
from pathloom.jobs.celery_app import create_celery_app
from pathloom.jobs.job import Job, run_job


def configure_logging(**_signal_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def create_production_worker() -> Celery:
    settings = load_settings(ProductionSettings)
    signals.setup_logging.connect(configure_logging)

    # First called after the fork, because an event loop and its connections belong to one process.
    @cache
    def get_process_resources() -> tuple[asyncio.Runner, Adapters]:
        socket_manager = socketio.AsyncRedisManager(str(settings.redis_url), write_only=True)
        return asyncio.Runner(), create_production_adapters(settings, socket_manager)

    def execute_job(job: Job) -> None:
        runner, adapters = get_process_resources()
        runner.run(run_job(job, settings, adapters))
        runner.run(adapters.event_publisher.wait_until_drained())

    return create_celery_app(str(settings.redis_url), execute_job)
