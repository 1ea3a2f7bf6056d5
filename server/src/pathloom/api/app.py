from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from pathloom.api.batchers import create_batchers
from pathloom.api.cache_control import NoStoreMiddleware
from pathloom.api.error_handlers import ErrorResponse, register_error_handlers
from pathloom.api.rate_limit import SessionRateLimiter
from pathloom.api.request_log import RequestLogMiddleware
from pathloom.api.request_queue import RequestQueue
from pathloom.api.routing import mount_routers
from pathloom.core.adapters import Adapters
from pathloom.core.settings import Settings

MAX_BODY_BYTES = 6 * 1024 * 1024


def create_api() -> FastAPI:
    """Build the routes without settings or adapters, which is enough for the OpenAPI file."""
    app = FastAPI(
        title="Pathloom",
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        max_body_size=MAX_BODY_BYTES,
        docs_url=None,
        redoc_url=None,
    )
    mount_routers(app)
    register_error_handlers(app)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.batchers = create_batchers(adapters)
    app.state.rate_limiter = SessionRateLimiter(settings.requests_per_minute)
    app.state.request_queue = RequestQueue()
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.browser_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
