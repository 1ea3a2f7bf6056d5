import importlib
import pkgutil

from pathloom.jobs import definitions
from pathloom.jobs.job import Job


def load_schedule() -> dict[str, Job]:
    """Return the `JOB` of every module of `definitions`, by name."""
    jobs: list[Job] = [
        importlib.import_module(f"{definitions.__name__}.{module_info.name}").JOB
        for module_info in pkgutil.iter_modules(definitions.__path__)
    ]
    return {job.name: job for job in jobs}
