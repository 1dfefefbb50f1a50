"""The language list and the caller's allowance, as the API presents them."""

from functools import cache

from tutti.core.languages import LANGUAGES
from tutti.schemas.languages import LanguageInfo
from tutti.schemas.usage import PlanLimits, Usage
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext
from tutti.services.engines.registry import get_supporting_engine_names
from tutti.services.usage import get_current_month, get_next_month_start, get_usage_counter


@cache
def describe_languages() -> list[LanguageInfo]:
    return [
        LanguageInfo(
            code=language.code,
            english_name=language.english_name,
            native_name=language.native_name,
            script=language.script,
            direction=language.direction,
            speech_locale=language.speech_locale,
            engines=list(get_supporting_engine_names(language)),
        )
        for language in LANGUAGES.values()
    ]


async def describe_usage(context: ServiceContext, caller: Caller) -> Usage:
    month = get_current_month()
    counter = await context.database.run_transaction(get_usage_counter, caller.subject_id, month)
    return Usage(
        plan=caller.plan,
        plan_expires_at=caller.user.plan_expires_at if caller.user else None,
        month=month,
        resets_at=get_next_month_start(month),
        chars=counter.chars,
        documents=counter.documents,
        pages=counter.pages,
        limits=PlanLimits.model_validate(caller.limits),
        configured_engines=list(context.engines.configured_names),
    )
