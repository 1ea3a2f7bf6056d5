import importlib
import pkgutil

from sqlalchemy import MetaData

from pathloom import domain
from pathloom.core.models import Base


def load_metadata() -> MetaData:
    """Import the `models.py` of every domain module and return their tables."""
    for module in pkgutil.walk_packages(domain.__path__, f"{domain.__name__}."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)
    return Base.metadata
