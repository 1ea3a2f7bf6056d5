import pytest

from pathloom.core.errors import InvalidInputError
from pathloom.domain.onboarding.time_zones import require_database_time_zone


async def test_zone_that_the_database_lacks_is_refused(begin_transaction):
    async with begin_transaction() as db_session:
        with pytest.raises(InvalidInputError, match="Africa/Unlisted"):
            await require_database_time_zone(db_session, "Africa/Unlisted")
