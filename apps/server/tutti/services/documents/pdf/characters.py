"""Character classes that extraction, layout and typesetting share."""

import regex

from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES, build_character_class

UNREADABLE = "\N{REPLACEMENT CHARACTER}"
HYPHENS = ("-", "\N{HYPHEN}")

RIGHT_TO_LEFT = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]")
# Includes CJK punctuation and full-width forms.
UNSPACED = regex.compile(
    rf"[{build_character_class(*SCRIPTS_WITHOUT_SPACES)}\u3001-\u303f\uff01-\uff60]"
)
SENTENCE_END = regex.compile(r"""[\p{Sentence_Terminal}:：…][\p{Pe}\p{Pf}"']*$""")
