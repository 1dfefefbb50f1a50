"""Errors that reach a client as `{code, message}`. A message never holds user text."""

from enum import StrEnum

from tutti.core.plans import LimitName


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    LINK_INVALID = "link_invalid"
    LINK_EXPIRED = "link_expired"
    UNAUTHENTICATED = "unauthenticated"
    ACCOUNT_DELETED = "account_deleted"
    LIMIT_EXCEEDED = "limit_exceeded"
    PURCHASE_REJECTED = "purchase_rejected"
    PURCHASE_IN_USE = "purchase_in_use"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_TYPE = "unsupported_type"
    LEGACY_WORD_FORMAT = "legacy_word_format"
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED_FILE = "damaged_file"
    EMPTY_FILE = "empty_file"
    ENGINE_NOT_CONFIGURED = "engine_not_configured"
    RATE_LIMITED = "rate_limited"
    DAILY_CAP_REACHED = "daily_cap_reached"
    INTERNAL_ERROR = "internal_error"
    ENGINES_UNAVAILABLE = "engines_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    OVERLOADED = "overloaded"


class ServiceError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class LimitExceededError(ServiceError):
    """The request exceeds a limit of the caller's plan."""

    def __init__(self, limit_name: LimitName, message: str) -> None:
        super().__init__(ErrorCode.LIMIT_EXCEEDED, message)
        self.limit_name = limit_name
