from datetime import UTC, datetime
from unittest.mock import create_autospec

from dev.engines import create_stub_engine_settings
from tutti.core.languages import LANGUAGES
from tutti.services.engines.base import TextTranslation, TranslationOptions
from tutti.services.engines.providers.amazon import AmazonEngine
from tutti.services.engines.providers.azure import AzureEngine
from tutti.services.engines.transport import Transport


async def capture_request(engine_class, **overrides):
    """Return the request that an adapter builds. Nothing is sent."""
    transport = create_autospec(Transport, instance=True)
    transport.send_request.return_value = [TextTranslation("Le magasin est ouvert.")]
    engine = engine_class(create_stub_engine_settings("http://stub.test", **overrides), transport)
    await engine.translate_text("The shop is open.", None, LANGUAGES["fr"], TranslationOptions())
    return transport.send_request.call_args.args[0]


async def test_amazon_signature_matches_the_test_vector(monkeypatch):
    signing_time = datetime(2027, 1, 8, 12, tzinfo=UTC)
    monkeypatch.setattr("botocore.auth.get_current_datetime", lambda: signing_time)

    request = await capture_request(
        AmazonEngine, amazon_base_url="https://translate.{region}.amazonaws.com"
    )

    assert request.headers["Authorization"].endswith(
        "Signature=bd9022de343ba818b076b92546487288cfe5cd48f01484ec0c818bb7e5f5f5b2"
    )


async def test_azure_region_is_sent_when_configured():
    request = await capture_request(AzureEngine, azure_region="westeurope")

    assert request.headers["Ocp-Apim-Subscription-Region"] == "westeurope"
