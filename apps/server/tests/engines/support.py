import json

from prometheus_client import REGISTRY

from dev.engines import create_stub_engine_settings
from tutti.services.engines.registry import open_engines

NMT_ENGINES = ["google", "azure", "amazon"]
AI_ENGINES = ["gemini", "qianfan"]
ALL_ENGINES = [*NMT_ENGINES, *AI_ENGINES]


def open_stub_engines(stub, **overrides):
    overrides = {"engine_retry_backoff_seconds": 0.001, **overrides}
    return open_engines(create_stub_engine_settings(stub.url, **overrides))


def build_timeout_overrides(timeout_seconds):
    return {
        "engine_timeout_seconds": timeout_seconds,
        "engine_timeout_seconds_per_1000_characters": 0.001,
    }


def get_request_bodies(stub, engine_name):
    return [json.loads(request["body"]) for request in stub.get_requests(engine_name)]


def get_prompt(stub, engine_name):
    """Return the instruction and the parsed user message of an AI engine's last request."""
    body = get_request_bodies(stub, engine_name)[-1]
    if engine_name == "qianfan":
        instruction, message = (message["content"] for message in body["messages"])
    else:
        instruction = body["systemInstruction"]["parts"][0]["text"]
        message = body["contents"][0]["parts"][0]["text"]
    return instruction, json.loads(message)


def get_metric_value(name, **labels):
    return REGISTRY.get_sample_value(name, labels) or 0
