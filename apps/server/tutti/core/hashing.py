import hashlib
import hmac

from pydantic import SecretStr


def hash_token(token: str) -> str:
    """Hash a random value, which is too long to guess and so needs no key."""
    return hashlib.sha256(token.encode()).hexdigest()


def hash_with_key(secret_key: SecretStr, value: str) -> str:
    """Hash a guessable value, such as a text or an address, so that guesses cannot be tested."""
    return hmac.new(secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()
