from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from starlette.exceptions import HTTPException

from pathloom.core.errors import (
    DomainError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    collect_error_codes,
)
from pathloom.core.schemas import Schema

FRAMEWORK_ERROR_CLASSES = {404: NotFoundError, 405: NotFoundError, 413: PayloadTooLargeError}


def add_error_codes(json_schema: JsonDict) -> None:
    json_schema["enum"] = [*sorted(collect_error_codes())]


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=add_error_codes)
    message: str
    details: dict[str, object]


def create_error_response(error: DomainError) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    body = ErrorResponse(code=error.code, message=str(error), details=details)
    return JSONResponse(body.model_dump(mode="json", by_alias=True), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values stay out of the response: one may be a password or a card number.
        fields = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{name or 'body'}: {reason}" for name, reason in fields.items())
        return create_error_response(InvalidInputError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = FRAMEWORK_ERROR_CLASSES.get(error.status_code, InvalidInputError)
        response = create_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response
