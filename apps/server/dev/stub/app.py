"""The stub's routes: five vendor APIs and the controls that tests and developers use."""

from pathlib import Path

from aiohttp import web
from pydantic import ValidationError

from dev.stub.state import ENGINE_NAMES, STATE_KEY, EngineConfig, StubState
from dev.stub.vendors import amazon, azure, gemini, google, qianfan
from dev.stub.vendors.common import create_json_response, handle_response_errors

_CONTROL_PAGE_PATH = Path(__file__).with_name("control_page.html")
_MAX_BODY_BYTES = 16 * 1024 * 1024


def create_stub_app(state: StubState) -> web.Application:
    app = web.Application(middlewares=[handle_response_errors], client_max_size=_MAX_BODY_BYTES)
    app[STATE_KEY] = state
    app.add_routes(
        [
            web.post("/language/translate/v2", google.handle_translate),
            web.post("/translate", azure.handle_translate),
            web.post("/", amazon.handle_translate),
            web.post("/{version}/models/{model}:generateContent", gemini.handle_generate_content),
            web.post("/v2/chat/completions", qianfan.handle_chat_completion),
            web.get("/", _get_control_page),
            web.get("/engines", _list_engines),
            web.put("/engines/{name}", _update_engine),
            web.get("/emails", _list_emails),
            web.get("/requests", _list_requests),
            web.post("/reset", _reset_state),
        ]
    )
    return app


async def _get_control_page(request: web.Request) -> web.FileResponse:
    return web.FileResponse(_CONTROL_PAGE_PATH)


async def _list_engines(request: web.Request) -> web.Response:
    return create_json_response(request.app[STATE_KEY].configs)


async def _update_engine(request: web.Request) -> web.Response:
    name = request.match_info["name"]
    if name not in ENGINE_NAMES:
        raise web.HTTPNotFound(text=f"name must be one of {', '.join(ENGINE_NAMES)}")
    try:
        config = EngineConfig.model_validate_json(await request.read())
    except ValidationError as error:
        raise web.HTTPUnprocessableEntity(text=str(error)) from None
    request.app[STATE_KEY].configs[name] = config
    return create_json_response(config)


async def _list_emails(request: web.Request) -> web.Response:
    return create_json_response(list(request.app[STATE_KEY].emails))


async def _list_requests(request: web.Request) -> web.Response:
    return create_json_response(list(request.app[STATE_KEY].requests))


async def _reset_state(request: web.Request) -> web.Response:
    request.app[STATE_KEY].reset()
    return web.Response(status=204)
