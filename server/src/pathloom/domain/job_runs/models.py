from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base


class JobRun(Base):
    """The latest run of one scheduled job."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
    is_successful: Mapped[bool]
