from fastapi import APIRouter

from tutti.api.dependencies import Context
from tutti.schemas.health import Health
from tutti.services.readiness import check_dependencies

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_liveness() -> Health:
    """Answers while the process runs."""
    return Health()


@router.get("/ready")
async def check_readiness(context: Context) -> Health:
    """Answers 503 while MySQL, Redis or the file storage is unavailable."""
    await check_dependencies(context)
    return Health()
