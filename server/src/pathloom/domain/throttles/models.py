from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base


class Throttle(Base):
    """A counter over a fixed window. Its key is hashed, so it stores no email or IP address."""

    __tablename__ = "throttles"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
