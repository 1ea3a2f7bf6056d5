from typing import Annotated

from fastapi import Depends, Request


async def get_ip_address(request: Request) -> str:
    """Return the caller's address. Behind a proxy, uvicorn takes it from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
