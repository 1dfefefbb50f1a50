"""The Redis channel for events. A message is lines of `<recipient id> <payload>`."""

from collections.abc import Iterable, Iterator

from tutti.core.settings import Settings

# A payload is an event's JSON, or this instruction to check a socket's session token again.
REAUTHENTICATE_PAYLOAD = b"reauthenticate"


def get_channel_name(settings: Settings) -> str:
    # Pub/sub ignores the database index, so only the prefix separates deployments.
    return f"{settings.redis_key_prefix}:events"


def encode_batch(batch: Iterable[tuple[str, bytes]]) -> bytes:
    return b"\n".join(f"{recipient_id} ".encode() + payload for recipient_id, payload in batch)


def decode_batch(message: bytes) -> Iterator[tuple[str, bytes]]:
    for line in message.split(b"\n"):
        recipient_id, _, payload = line.partition(b" ")
        yield recipient_id.decode(), payload
