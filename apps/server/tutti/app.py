from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

from fastapi import Depends, FastAPI

from tutti.api import (
    account,
    auth,
    catalog,
    crash_reports,
    documents,
    events,
    health,
    sync,
    translation,
)
from tutti.api.dependencies import acquire_text_job_slot, enforce_request_rate
from tutti.api.error_responses import add_error_handlers
from tutti.api.middleware.body_size_error import BodySizeErrorMiddleware
from tutti.api.middleware.no_store import NoStoreMiddleware
from tutti.api.middleware.request_logging import RequestLoggingMiddleware
from tutti.core.plans import MEBIBYTE
from tutti.schemas.errors import ErrorBody
from tutti.services.context import Dependencies, ServiceContext, open_service_context

DEFAULT_MAX_BODY_BYTES = MEBIBYTE


def create_app(dependencies: Dependencies) -> FastAPI:
    @asynccontextmanager
    async def open_state(_: FastAPI) -> AsyncIterator[dict[str, ServiceContext]]:
        async with open_service_context(dependencies) as context:
            yield {"context": context}

    app = FastAPI(
        title="Tutti",
        version=version("tutti-server"),
        lifespan=open_state,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(BodySizeErrorMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(NoStoreMiddleware)
    _include_routers(app)
    return app


def _include_routers(app: FastAPI) -> None:
    include_router = partial(app.include_router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    rate_limit = Depends(enforce_request_rate)
    include_router(health.router)
    include_router(events.router)
    # The slot comes first, so that an overloaded process refuses without calling Redis or MySQL.
    include_router(translation.router, dependencies=[Depends(acquire_text_job_slot), rate_limit])
    for module in (catalog, auth, account, sync, documents, crash_reports):
        include_router(module.router, dependencies=[rate_limit])
