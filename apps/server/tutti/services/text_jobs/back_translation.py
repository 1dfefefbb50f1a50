"""Meters a back translation. It is never stored."""

from functools import partial

from tutti.schemas.translation import BackTranslation, BackTranslationRequest
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext
from tutti.services.text_jobs.admission import check_text_length, enforce_daily_cap
from tutti.services.translation.back_translation import translate_back
from tutti.services.usage import add_usage, get_current_month, reserve_characters

# A translation of Chinese text has several times as many characters as its source.
MAX_EXPANSION_FACTOR = 5


async def run_back_translation(
    context: ServiceContext, caller: Caller, request: BackTranslationRequest
) -> BackTranslation:
    limits = caller.limits
    check_text_length(request.source_text, limits.characters_per_job * MAX_EXPANSION_FACTOR)
    character_count = len(request.source_text)
    month = get_current_month()
    refund_characters = partial(add_usage, chars=-character_count)

    await context.database.run_transaction(
        reserve_characters, caller.subject_id, month, character_count, limits
    )
    try:
        await enforce_daily_cap(context, caller, character_count)
        return await translate_back(context.engines, request, limits.engines)
    except Exception:
        await context.database.run_transaction(refund_characters, caller.subject_id, month)
        raise
