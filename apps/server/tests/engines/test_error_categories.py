"""Every documented vendor failure, sent by the stub, and the category that it must get."""

import pytest

from tests.engines.support import AI_ENGINES, ALL_ENGINES
from tutti.services.engines.transport import MAX_ATTEMPT_COUNT


@pytest.fixture
def classify_response(stub, get_error_category):
    async def call_engine(name, status, body):
        for _ in range(MAX_ATTEMPT_COUNT):
            stub.queue_response(name, status, body)
        return await get_error_category(name)

    return call_engine


def parametrize_categories(**failures_by_category):
    rows = [
        pytest.param(failure, category, id=f"{category}: {failure}")
        for category, failures in failures_by_category.items()
        for failure in failures
    ]
    return pytest.mark.parametrize(("failure", "expected_category"), rows)


@parametrize_categories(
    authentication_failed=[(400, "API key not valid. Pass a valid key."), (403, "Billing is off")],
    unsupported_language=[(400, "Invalid Value"), (400, "Bad language pair: de|de")],
    input_too_large=[(400, "Too many text segments"), (400, "Request payload size exceeds 100K")],
    rate_limited=[(403, "User Rate Limit Exceeded"), (429, "Too many requests")],
    quota_exhausted=[(403, "Daily Limit Exceeded")],
    unavailable=[(500, "Internal error"), (503, "Backend Error")],
)
async def test_google_error(classify_response, failure, expected_category):
    status, message = failure
    body = {"error": {"code": status, "message": message}}

    assert await classify_response("google", status, body) == expected_category


@parametrize_categories(
    unsupported_language=[400003, 400019, 400023, 400035, 400036, "400036"],
    input_too_large=[400050, 400072, 400077],
    invalid_request=[400000, 400005, 400021, 400074, 415000],
    authentication_failed=[401000, 401001, 403000],
    quota_exhausted=[403001, "403001"],
    rate_limited=[429000, 429001, 429002],
    unavailable=[408001, 408002, 500000, 503000],
)
async def test_azure_error(classify_response, failure, expected_category):
    body = {"error": {"code": failure, "message": "Failed."}}

    assert await classify_response("azure", int(failure) // 1000, body) == expected_category


@parametrize_categories(
    unsupported_language=[
        (400, "UnsupportedLanguagePairException"),
        (400, "com.amazonaws.translate#UnsupportedLanguagePairException:suffix"),
    ],
    input_too_large=[(400, "TextSizeLimitExceededException")],
    invalid_request=[
        (400, "InvalidRequestException"),
        (400, "ValidationException"),
        (404, "ResourceNotFoundException"),
    ],
    authentication_failed=[
        (403, "AccessDeniedException"),
        (400, "ExpiredTokenException"),
        (400, "UnrecognizedClientException"),
        (400, "InvalidSignatureException"),
    ],
    rate_limited=[(429, "TooManyRequestsException"), (400, "ThrottlingException")],
    unavailable=[(500, "InternalServerException"), (503, "ServiceUnavailableException")],
)
async def test_amazon_error(classify_response, failure, expected_category):
    status, name = failure

    assert await classify_response("amazon", status, {"__type": name}) == expected_category


async def test_amazon_resends_with_a_low_confidence_detection(stub, translate_text):
    body = {"__type": "DetectedLanguageLowConfidenceException", "DetectedLanguageCode": "de"}
    stub.queue_response("amazon", 400, body)

    assert (await translate_text("amazon", "Gift", target="es")).text == "Veneno"


@parametrize_categories(
    authentication_failed=[(400, {"reason": "API_KEY_INVALID"}), (401, {}), (403, {})],
    invalid_request=[(400, {})],
    quota_exhausted=[(402, {}), (429, {"violations": [{"quotaId": "RequestsPerDayPerProject"}]})],
    model_unavailable=[(404, {})],
    rate_limited=[(429, {"violations": [{"quotaId": "RequestsPerMinutePerProject"}]})],
    unavailable=[(status, {}) for status in (408, 500, 502, 503, 504, 529)],
)
async def test_gemini_error(classify_response, failure, expected_category):
    status, detail = failure
    body = {"error": {"message": "Check your quota and billing.", "details": [detail]}}

    assert await classify_response("gemini", status, body) == expected_category


@parametrize_categories(
    output_truncated=["MAX_TOKENS", "CONTINUATION"],
    content_blocked=[
        "SAFETY",
        "RECITATION",
        "BLOCKLIST",
        "PROHIBITED_CONTENT",
        "SPII",
        "ESCALATION",
    ],
    unsupported_language=["LANGUAGE"],
    authentication_failed=["PUP_LIMITED_DISABLED"],
    invalid_response=["OTHER"],
)
async def test_gemini_finish_reason(classify_response, failure, expected_category):
    content = {"parts": [{"text": '{"translated_text": "Ouvert."}'}]}
    body = {"candidates": [{"finishReason": failure, "content": content}]}

    assert await classify_response("gemini", 200, body) == expected_category


@parametrize_categories(
    content_blocked=[{"promptFeedback": {"blockReason": "SAFETY"}}],
    invalid_response=[{"candidates": []}, {"candidates": [{"finishReason": "STOP"}]}],
)
async def test_gemini_reply_without_text(classify_response, failure, expected_category):
    assert await classify_response("gemini", 200, failure) == expected_category


@parametrize_categories(
    invalid_request=[
        (400, "malformed_json"),
        (400, "invalid_messages"),
        (400, "invalid_argument"),
        (400, "invalid_model"),
    ],
    input_too_large=[(400, "characters_too_long"), (400, "tokens_too_long")],
    authentication_failed=[(401, "invalid_iam_token"), (401, "invalid_appid")],
    model_unavailable=[(401, "invalid_model"), (403, "model_offline")],
    quota_exhausted=[(403, "account_overdue")],
    content_blocked=[(403, "system_unsafe"), (403, "user_setting_unsafe")],
    rate_limited=[(429, "rpm_rate_limit_exceeded"), (429, "tpm_rate_limit_exceeded")],
    unavailable=[(500, "internal_error"), (500, "dispatch_internal_error")],
)
async def test_qianfan_error(classify_response, failure, expected_category):
    status, code = failure

    assert (
        await classify_response("qianfan", status, {"error": {"code": code}}) == expected_category
    )


@parametrize_categories(
    content_blocked=[{"finish_reason": "content_filter"}, {"flag": 2}, {"flag": 3}, {"flag": 4}],
    output_truncated=[{"finish_reason": "length"}],
    invalid_response=[
        {"finish_reason": "tool_calls"},
        {"flag": 9},
        {"message": {"content": "Here is the translation: Ouvert."}},
        {"message": {"content": '{"translated_text": " "}'}},
        {"message": {"content": '{"translated_text": "\\ud83d"}'}},
    ],
)
async def test_qianfan_unusable_reply(classify_response, failure, expected_category):
    choice = {"finish_reason": "stop", "message": {"content": '{"translated_text": "Ouvert."}'}}
    body = {"choices": [{**choice, **failure}]}

    assert await classify_response("qianfan", 200, body) == expected_category


@pytest.mark.parametrize("name", ALL_ENGINES)
@parametrize_categories(unavailable=[502], invalid_response=[200])
async def test_body_that_is_not_json(classify_response, name, failure, expected_category):
    assert await classify_response(name, failure, b"<html>\xff</html>") == expected_category


async def test_wrong_result_count_is_an_invalid_response(classify_response):
    body = {"data": {"translations": [{"translatedText": "Un"}, {"translatedText": "Deux"}]}}

    assert await classify_response("google", 200, body) == "invalid_response"


@pytest.mark.parametrize("name", ALL_ENGINES)
async def test_wrong_key_fails_authentication(get_error_category, name):
    setting_name = "amazon_secret_access_key" if name == "amazon" else f"{name}_api_key"

    assert await get_error_category(name, **{setting_name: "wrong"}) == "authentication_failed"


@pytest.mark.parametrize(
    ("name", "model"), [("gemini", "gemini-2.0-flash"), ("qianfan", "ernie-5.0")]
)
async def test_retired_model_is_unavailable(get_error_category, name, model):
    assert await get_error_category(name, **{f"{name}_model": model}) == "model_unavailable"


@pytest.mark.parametrize("name", ALL_ENGINES)
@parametrize_categories(unavailable=["error"], rate_limited=["rate_limited"])
async def test_stub_error_mode(stub, get_error_category, name, failure, expected_category):
    stub.set_engine(name, mode=failure)

    assert await get_error_category(name) == expected_category


@pytest.mark.parametrize("name", AI_ENGINES)
@parametrize_categories(content_blocked=["blocked"], output_truncated=["truncated"])
async def test_stub_reply_mode(stub, get_error_category, name, failure, expected_category):
    stub.set_engine(name, mode=failure)

    assert await get_error_category(name) == expected_category
