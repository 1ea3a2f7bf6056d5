from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from pathloom.api.dependencies import AppSettings, DbSession
from pathloom.domain.delivery.link_page import render_link_page
from pathloom.domain.delivery.links import LINK_PAGE_PATH

public_router = APIRouter()


@public_router.get(LINK_PAGE_PATH, response_class=HTMLResponse)
async def get_link_page(
    db_session: DbSession,
    settings: AppSettings,
    institution_id: Annotated[UUID | None, Query(alias="institution")] = None,
) -> str:
    """The web page behind a mailed or shared link. It opens the URL's fragment in the app."""
    return await render_link_page(db_session, settings, institution_id)
