from fastapi import APIRouter

from tutti.api.dependencies import Context, CurrentCaller
from tutti.schemas.translation import (
    BackTranslation,
    BackTranslationRequest,
    TranslateRequest,
    TranslationJob,
)
from tutti.services.text_jobs.back_translation import run_back_translation
from tutti.services.text_jobs.runner import run_text_job

router = APIRouter(tags=["translation"])


@router.post("/translate")
async def create_translation(
    context: Context, caller: CurrentCaller, request: TranslateRequest
) -> TranslationJob:
    return await run_text_job(context, caller, request)


@router.post("/translate/back")
async def create_back_translation(
    context: Context, caller: CurrentCaller, request: BackTranslationRequest
) -> BackTranslation:
    return await run_back_translation(context, caller, request)
