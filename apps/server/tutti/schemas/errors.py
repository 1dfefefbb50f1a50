from tutti.core.errors import ErrorCode
from tutti.core.plans import LimitName
from tutti.schemas.base import ApiModel


class ErrorBody(ApiModel):
    """The body of every error response. Only a 402 has `limitName`."""

    code: ErrorCode
    message: str
    limit_name: LimitName | None = None
