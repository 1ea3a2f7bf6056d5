from fastapi import UploadFile

from pathloom.api.uploads import read_upload

MAX_LOGO_BYTES = 1024 * 1024
# A phone's picker scales a PNG but cannot compress it, so the server does.
MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024


async def read_logo_upload(file: UploadFile | None) -> bytes | None:
    return await read_upload(file, MAX_LOGO_BYTES) if file else None


async def read_screenshot_upload(file: UploadFile | None) -> bytes | None:
    return await read_upload(file, MAX_SCREENSHOT_BYTES) if file else None
