from fastapi import APIRouter

from tutti.api.dependencies import Context, CurrentCaller
from tutti.schemas.languages import LanguageInfo
from tutti.schemas.usage import Usage
from tutti.services.catalog import describe_languages, describe_usage

router = APIRouter(tags=["catalog"])


@router.get("/languages")
async def list_languages() -> list[LanguageInfo]:
    return describe_languages()


@router.get("/usage")
async def get_usage(context: Context, caller: CurrentCaller) -> Usage:
    return await describe_usage(context, caller)
