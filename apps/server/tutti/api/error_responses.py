"""Turns every error into the one body `{code, message}`, which never echoes the request."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from tutti.core.database import DATABASE_UNAVAILABLE_ERRORS
from tutti.core.errors import ErrorCode, LimitExceededError, ServiceError
from tutti.schemas.errors import ErrorBody
from tutti.services.storage.base import StorageError

STATUS_CODES: Mapping[ErrorCode, int] = {
    ErrorCode.LINK_INVALID: 400,
    ErrorCode.LINK_EXPIRED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.LIMIT_EXCEEDED: 402,
    ErrorCode.PURCHASE_REJECTED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CONFLICT: 409,
    ErrorCode.PURCHASE_IN_USE: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_TYPE: 415,
    ErrorCode.LEGACY_WORD_FORMAT: 415,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.PASSWORD_PROTECTED: 422,
    ErrorCode.DAMAGED_FILE: 422,
    ErrorCode.EMPTY_FILE: 422,
    ErrorCode.ENGINE_NOT_CONFIGURED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.DAILY_CAP_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.ENGINES_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.OVERLOADED: 503,
}

_ROUTER_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def create_error_response(error: ServiceError) -> Response:
    limit_name = error.limit_name if isinstance(error, LimitExceededError) else None
    body = ErrorBody(code=error.code, message=error.message, limit_name=limit_name)
    response = JSONResponse(body.model_dump(exclude_none=True), STATUS_CODES[error.code])
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_: Request, error: ServiceError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        # Deeper parts of a location can be keys that the client chose.
        location = ".".join(map(str, first_error["loc"][:2]))
        reason = first_error["msg"] if first_error["type"] == "value_error" else first_error["type"]
        message = f"{location}: {reason}"
        return create_error_response(ServiceError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_router_error(_: Request, error: HTTPException) -> Response:
        code = _ROUTER_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(ServiceError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    for exception_type in DATABASE_UNAVAILABLE_ERRORS:
        _add_outage_handler(app, exception_type, "MySQL", ErrorCode.SERVICE_UNAVAILABLE)
    _add_outage_handler(app, RedisError, "Redis", ErrorCode.SERVICE_UNAVAILABLE)
    _add_outage_handler(app, StorageError, "File storage", ErrorCode.STORAGE_UNAVAILABLE)


def _add_outage_handler(
    app: FastAPI, exception_type: type[Exception], dependency_name: str, code: ErrorCode
) -> None:
    @app.exception_handler(exception_type)
    async def handle_outage(_: Request, error: Exception) -> Response:
        logger.error("%s is unavailable", dependency_name, exc_info=error)
        return create_error_response(ServiceError(code, f"{dependency_name} is unavailable"))
