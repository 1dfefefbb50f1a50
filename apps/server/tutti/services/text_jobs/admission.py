"""The checks that a text job passes before any engine is called."""

from tutti.core.engine_names import EngineName
from tutti.core.errors import ErrorCode, LimitExceededError
from tutti.core.plans import LimitName, Plan
from tutti.schemas.translation import EngineMode
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext
from tutti.services.translation.service import select_engines


def check_text_length(text: str, max_character_count: int) -> None:
    if len(text) > max_character_count:
        raise LimitExceededError(
            LimitName.CHARACTERS_PER_JOB,
            f"character_count={len(text)} exceeds max_character_count={max_character_count}",
        )


def check_engine_mode(context: ServiceContext, caller: Caller, engine_mode: EngineMode) -> None:
    if isinstance(engine_mode, EngineName) and engine_mode not in caller.limits.engines:
        message = f"engineMode={engine_mode} is not part of plan={caller.plan}"
        raise LimitExceededError(LimitName.ENGINES, message)
    # Raises when none of the mode's engines has a key.
    select_engines(context.engines, engine_mode, caller.limits.engines)


async def enforce_daily_cap(context: ServiceContext, caller: Caller, character_count: int) -> None:
    """Cap free use per IP, so that new install ids and accounts do not give unlimited use."""
    if caller.plan is Plan.FREE:
        await context.rate_limiter.enforce_rate(
            context.settings.free_characters_per_ip,
            f"free-characters:{caller.ip_hash}",
            character_count,
            ErrorCode.DAILY_CAP_REACHED,
        )
