from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection

from tutti.core.errors import ErrorCode, ServiceError
from tutti.models.user import User
from tutti.services.authentication import hash_client_ip, identify_caller
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext


async def get_context(connection: HTTPConnection) -> ServiceContext:
    context: ServiceContext = connection.state.context
    return context


Context = Annotated[ServiceContext, Depends(get_context)]


async def get_ip_hash(connection: HTTPConnection, context: Context) -> str:
    return hash_client_ip(context.settings, connection.client.host if connection.client else "")


IpHash = Annotated[str, Depends(get_ip_hash)]
Authorization = Annotated[str | None, Header(description="`Bearer <session token>`")]


async def acquire_text_job_slot(context: Context) -> AsyncIterator[None]:
    with context.text_job_limit.acquire_slot():
        yield


async def enforce_request_rate(context: Context, ip_hash: IpHash) -> None:
    rate = context.settings.request_rate_per_ip
    await context.rate_limiter.enforce_rate(rate, f"requests:{ip_hash}")


async def get_caller(
    context: Context,
    ip_hash: IpHash,
    authorization: Authorization = None,
    x_install_id: Annotated[str | None, Header(max_length=128)] = None,
) -> Caller:
    return await identify_caller(context, authorization, x_install_id, ip_hash)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def require_user(caller: CurrentCaller) -> User:
    if caller.user is None:
        raise ServiceError(ErrorCode.UNAUTHENTICATED, "The route needs a session token")
    return caller.user


CurrentUser = Annotated[User, Depends(require_user)]
