import pytest


@pytest.mark.parametrize("path", ["/sync/pull", "/account", "/documents", "/usage", "/unknown"])
def test_response_forbids_caching(client, user, path):
    assert client.get(path, headers=user.headers).headers["Cache-Control"] == "no-store"
