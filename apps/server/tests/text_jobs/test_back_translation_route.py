from tests.support import get_usage
from tests.sync.support import pull_data

REQUEST = {
    "sourceText": "Wo ist der Bahnhof?",
    "sourceLang": "de",
    "targetLang": "en",
    "originalEngine": "gemini",
}


def test_back_translation_uses_another_engine(client):
    assert client.post("/translate/back", json=REQUEST).json()["engine"] == "google"


def test_back_translation_is_metered(client):
    client.post("/translate/back", json=REQUEST)

    assert get_usage(client)["chars"] == len(REQUEST["sourceText"])


def test_back_translation_makes_no_history_entry(client, user):
    client.post("/translate/back", json=REQUEST, headers=user.headers).raise_for_status()

    assert pull_data(client, user) == []


def test_failed_back_translation_is_refunded(client, stub):
    stub.set_engine("google", mode="error")
    stub.set_engine("gemini", mode="blocked")

    assert client.post("/translate/back", json=REQUEST).json()["code"] == "engines_unavailable"
    assert get_usage(client)["chars"] == 0
