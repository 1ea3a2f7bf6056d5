from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.query_plans import force_custom_plans

SELECT_PLAN_MODE = select(func.current_setting("plan_cache_mode"))


async def test_custom_plans_last_until_the_end_of_the_transaction(engine):
    async with engine.connect() as connection, AsyncSession(connection) as db_session:
        await force_custom_plans(db_session)
        mode_before_commit = await db_session.scalar(SELECT_PLAN_MODE)
        await db_session.commit()
        mode_after_commit = await db_session.scalar(SELECT_PLAN_MODE)

    assert (mode_before_commit, mode_after_commit) == ("force_custom_plan", "auto")
