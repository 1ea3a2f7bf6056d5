from fastapi import UploadFile

from pathloom.api.uploads import read_upload
from pathloom.domain.images.encoding import MAX_IMAGE_BYTES


async def read_image_upload(file: UploadFile | None) -> bytes | None:
    return await read_upload(file, MAX_IMAGE_BYTES) if file else None
