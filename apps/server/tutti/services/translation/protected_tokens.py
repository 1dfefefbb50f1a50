"""Parts of a text that a translation copies unchanged."""

import re

# Each repetition is bounded or starts at a token boundary, so matching takes linear time.
_URL_START = r"https?://|www\.(?=[A-Za-z0-9-]{1,63}\.[A-Za-z])"
URL = rf"(?:{_URL_START})[A-Za-z0-9\-._~:/?#@!$&*+,;=%]*[A-Za-z0-9/=_#-]"
EMAIL = r"(?<![A-Za-z0-9._%+-])[A-Za-z0-9._%+-]{1,64}@[A-Za-z0-9-]+(?:\.[A-Za-z0-9-]+)+"
HANDLE = r"(?<![A-Za-z0-9])@[A-Za-z_][A-Za-z0-9_]+"
TAG = r"</?[A-Za-z][A-Za-z0-9-]{0,30}(?:\s+[A-Za-z:-]{1,30}=[^<>\n]{0,300})?\s?/?>"
PLACEHOLDER = (
    r"\{\{ ?[A-Za-z0-9_.]{1,40} ?\}\}|\$?\{[A-Za-z0-9_.]{1,40}\}"
    r"|(?<![0-9%])(?<![0-9]\s)%(?:[0-9]\$|\([A-Za-z0-9_]{1,40}\))?[sd@](?![A-Za-z])"
)
ENTITY = r"&(?:[A-Za-z]{2,10}|#[0-9]{1,7}|#[xX][0-9A-Fa-f]{1,6});"

PROTECTED_TOKEN_PATTERN = re.compile(f"({TAG}|{URL}|{EMAIL}|{HANDLE}|{PLACEHOLDER}|{ENTITY})")
_TOKEN_MARKERS = ("<", "://", "www.", "@", "{", "%", "&")


def split_protected_tokens(text: str) -> list[str]:
    """Return the parts of `text`: free text at even indexes and protected tokens at odd ones."""
    has_marker = any(marker in text for marker in _TOKEN_MARKERS)
    return PROTECTED_TOKEN_PATTERN.split(text) if has_marker else [text]
