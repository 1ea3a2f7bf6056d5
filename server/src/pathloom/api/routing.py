import importlib
import pkgutil

from fastapi import Depends, FastAPI

from pathloom.api import routers
from pathloom.api.policies import authenticate_request


def mount_routers(app: FastAPI) -> None:
    """Mount every module of `routers`. Only a `public_router` skips authentication.

    They are not nested, because FastAPI visits all children of a parent router on each request.
    """
    modules = {
        module_info.name: importlib.import_module(f"{routers.__name__}.{module_info.name}")
        for module_info in pkgutil.iter_modules(routers.__path__)
    }
    for name, module in modules.items():
        if hasattr(module, "public_router"):
            app.include_router(module.public_router, tags=[name])
    for name, module in modules.items():
        if hasattr(module, "router"):
            app.include_router(
                module.router, tags=[name], dependencies=[Depends(authenticate_request)]
            )
