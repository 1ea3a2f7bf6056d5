from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from pathloom.api.dependencies import DbSession
from pathloom.core.schemas import SINGLE_LINE_PATTERN
from pathloom.domain.institutions import service
from pathloom.domain.institutions.schemas import PublicBranding

public_router = APIRouter()

PathText = Annotated[str, Path(max_length=64, pattern=SINGLE_LINE_PATTERN)]


class PngResponse(Response):
    media_type = "image/png"


@public_router.get("/branding/{code}")
async def get_public_branding(db_session: DbSession, code: PathText) -> PublicBranding:
    institution = await service.get_active_institution_by_code(db_session, code)
    return PublicBranding.model_validate(institution)


@public_router.get("/logos/{institution_id}/{digest}", response_class=PngResponse)
async def get_logo(db_session: DbSession, institution_id: UUID, digest: PathText) -> PngResponse:
    """Public, because mail clients load it. `digest` changes with the image."""
    logo_png = await service.get_logo_png(db_session, institution_id, digest)
    return PngResponse(logo_png, headers={"Cache-Control": "public, max-age=31536000, immutable"})
