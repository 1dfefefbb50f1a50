import ipaddress

from tutti.core.hashing import hash_token, hash_with_key
from tutti.core.settings import Settings
from tutti.services.accounts.sessions import authenticate_session
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext

# One IPv6 subscriber controls every address in a network of this prefix length.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def hash_client_ip(settings: Settings, host: str) -> str:
    return hash_with_key(settings.secret_key, _get_subscriber_network(host))


def _get_subscriber_network(host: str) -> str:
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def identify_caller(
    context: ServiceContext, authorization: str | None, install_id: str | None, ip_hash: str
) -> Caller:
    """Return a guest when there is no `authorization`, and raise when it is not valid."""
    user = None
    if authorization is not None:
        user_session = await context.database.run_transaction(authenticate_session, authorization)
        user = user_session.user
    return Caller(user, hash_token(install_id) if install_id else None, ip_hash)
