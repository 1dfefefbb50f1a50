import asyncio

from tutti.core.engine_names import EngineName
from tutti.core.languages import LANGUAGES, get_source_language
from tutti.services.documents.segments.translator import translate_segments
from tutti.services.engines.base import Engine, TextTranslation, TranslationOptions


class FakeEngine(Engine):
    """Prefixes a text with its own name, unless `replies` holds another reply, or None for none.

    `errors` holds the outcome of each first call in turn: an exception, or None for a success.
    """

    def __init__(self, name, replies=None, errors=(), detect_code=lambda _text: "en"):
        self.name = EngineName(name)
        self.batches = []
        self.batch_options = []
        self.plain_texts = []
        self.max_active_call_count = 0
        self._active_call_count = 0
        self._replies = replies or {}
        self._errors = iter(errors)
        self._detect_code = detect_code

    async def translate_text(self, text, source, target, options):
        self.plain_texts.append(text)
        await self._simulate_call()
        return TextTranslation(self._get_reply(text) or "", LANGUAGES[self._detect_code(text)])

    async def translate_segments(self, segments, source, target, options):
        self.batches.append(list(segments))
        self.batch_options.append(options)
        await self._simulate_call()
        replies = enumerate(map(self._get_reply, segments))
        return {index: reply for index, reply in replies if reply is not None}

    def _get_reply(self, text):
        return self._replies.get(text, f"{self.name}:{text}")

    async def _simulate_call(self):
        self._active_call_count += 1
        self.max_active_call_count = max(self.max_active_call_count, self._active_call_count)
        await asyncio.sleep(0)
        self._active_call_count -= 1
        if error := next(self._errors, None):
            raise error


def create_segments(segment_count):
    return [f"Clause {number}" for number in range(segment_count)]


async def run_translation(engines, segments, source="en", target="de", options=None, **callbacks):
    default_callbacks = {
        "before_engine_call": lambda: asyncio.sleep(0),
        "on_progress": lambda _fraction: None,
    }
    return await translate_segments(
        engines,
        segments,
        get_source_language(source),
        LANGUAGES[target],
        options or TranslationOptions(),
        **default_callbacks | callbacks,
    )
