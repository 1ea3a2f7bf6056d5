from fastapi import UploadFile

from pathloom.core.errors import PayloadTooLargeError


async def read_upload(file: UploadFile, max_bytes: int) -> bytes:
    content = await file.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise PayloadTooLargeError(f"file exceeds {max_bytes} bytes", max_bytes=max_bytes)
    return content
