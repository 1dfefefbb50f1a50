import pytest

from tests.sync.support import build_change, build_preset, pull_data, pull_page, push_changes
from tutti.services.sync import pull


def test_pull_needs_a_session(client):
    assert client.get("/sync/pull").status_code == 401


def test_pull_omits_records_of_other_users(client, user, other_user):
    push_changes(client, user, build_change(build_preset()))

    assert pull_data(client, other_user) == []


def test_pull_returns_only_changes_after_the_revision(client, user):
    push_changes(client, user, build_change(build_preset("Old")))
    revision = pull_page(client, user)["revision"]
    push_changes(client, user, build_change(build_preset("New")))

    assert pull_data(client, user, revision) == [build_preset("New")]


@pytest.mark.parametrize(
    ("limit_name", "limit"), [("MAX_PAGE_RECORD_COUNT", 2), ("MAX_PAGE_DATA_LENGTH", 50)]
)
def test_full_page_continues_on_the_next(client, user, monkeypatch, limit_name, limit):
    monkeypatch.setattr(pull, limit_name, limit)
    push_changes(client, user, *(build_change(build_preset(name)) for name in "ABC"))

    first_page = pull_page(client, user)
    second_page = pull_page(client, user, first_page["revision"])

    assert (len(first_page["changes"]), first_page["hasMore"]) == (2, True)
    assert (len(second_page["changes"]), second_page["hasMore"]) == (1, False)
