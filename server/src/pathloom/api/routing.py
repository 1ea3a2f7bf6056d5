import importlib
import pkgutil

from fastapi import APIRouter, Depends

from pathloom.api import routers
from pathloom.api.policies import authenticate_request


def create_root_router() -> APIRouter:
    """Mount every module of `routers`. Only a `public_router` skips authentication."""
    root_router = APIRouter()
    authenticated_router = APIRouter(dependencies=[Depends(authenticate_request)])
    for module_info in pkgutil.iter_modules(routers.__path__):
        module = importlib.import_module(f"{routers.__name__}.{module_info.name}")
        if hasattr(module, "public_router"):
            root_router.include_router(module.public_router, tags=[module_info.name])
        if hasattr(module, "router"):
            authenticated_router.include_router(module.router, tags=[module_info.name])
    root_router.include_router(authenticated_router)
    return root_router
