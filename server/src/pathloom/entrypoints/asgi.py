import gc

import socketio
from starlette.types import ASGIApp

from pathloom.api.app import create_app
from pathloom.api.sockets import create_socket_server, mount_socket_server
from pathloom.entrypoints.adapters import create_production_adapters
from pathloom.entrypoints.settings import ProductionSettings, load_settings

# The default of 700 collects several times during one request, while its objects are still in use.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> ASGIApp:
    settings = load_settings(ProductionSettings)
    socket_manager = socketio.AsyncRedisManager(str(settings.redis_url))
    adapters = create_production_adapters(settings, socket_manager)
    socket_server = create_socket_server(settings, socket_manager)
    app = create_app(settings, adapters)
    # Without this, each full collection stalls every request while it walks the imported modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return mount_socket_server(app, socket_server, settings, adapters)
