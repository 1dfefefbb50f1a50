from uuid import uuid4

import pytest

from tests.support import dump_database, post_translation
from tests.sync.support import build_change, build_preset, pull_data, pull_page, push_changes

RECORD_ID = str(uuid4())
TERM = {"term": "Tutti", "translations": {}}


@pytest.fixture
def second_device(sign_in, user):
    return sign_in(user.email)


def build_edit(name, age_seconds=0):
    return build_change(build_preset(name), RECORD_ID, age_seconds=age_seconds)


def test_change_reaches_another_device(client, user, second_device):
    push_changes(client, user, build_change(TERM, kind="glossary_term"))

    assert pull_data(client, second_device) == [TERM]


def test_result_holds_the_revisions_before_and_after_the_push(client, user):
    push_changes(client, user, build_edit("First"))
    previous_revision = pull_page(client, user)["revision"]

    result = push_changes(client, user, build_edit("Second"), build_change(build_preset()))

    expected_revisions = (previous_revision, pull_page(client, user)["revision"])
    assert (result["previousRevision"], result["revision"]) == expected_revisions


def test_later_edit_wins(client, user, second_device):
    push_changes(client, user, build_edit("Earlier", age_seconds=600))
    push_changes(client, second_device, build_edit("Later", age_seconds=60))

    assert pull_data(client, user) == [build_preset("Later")]


def test_earlier_edit_is_answered_with_the_later_one(client, user, second_device):
    push_changes(client, user, build_edit("Later", age_seconds=60))

    result = push_changes(client, second_device, build_edit("Earlier", age_seconds=600))

    assert [change["data"] for change in result["newerChanges"]] == [build_preset("Later")]


def test_edit_time_in_the_future_is_clamped(client, user, second_device):
    push_changes(client, user, build_edit("Future", age_seconds=-3600))
    push_changes(client, second_device, build_edit("Present"))

    assert pull_data(client, user) == [build_preset("Present")]


def test_edits_of_one_device_apply_in_the_order_sent(client, user):
    push_changes(client, user, build_edit("First"))
    push_changes(client, user, build_edit("Second", age_seconds=60))

    assert pull_data(client, user) == [build_preset("Second")]


def test_earlier_edit_does_not_restore_a_deleted_record(client, user, second_device):
    push_changes(client, user, build_change(None, RECORD_ID))
    push_changes(client, second_device, build_edit("Earlier", age_seconds=600))

    assert pull_data(client, user) == [None]


def test_tombstone_holds_no_text(client, database, user):
    job = post_translation(client, user.headers).json()

    push_changes(client, user, build_change(None, job["id"], kind="job"))

    assert "station" not in dump_database(database)


def test_uploaded_guest_job_gets_its_owner(client, user):
    job = post_translation(client).json()

    push_changes(client, user, build_change(job, job["id"], kind="job"))

    assert pull_data(client, user)[0]["userId"] == user.id


@pytest.mark.parametrize("kind", ["job", "preset", "glossary_term"])
def test_id_of_another_user_is_rejected(client, user, other_user, kind):
    data = {"job": post_translation(client).json(), "preset": build_preset(), "glossary_term": TERM}
    push_changes(client, user, build_change(data[kind], RECORD_ID, kind))
    stored_data = pull_data(client, user)

    result = push_changes(client, other_user, build_change(None, RECORD_ID, kind))

    assert (result["newerChanges"], result["rejectedIds"]) == ([], [RECORD_ID])
    assert pull_data(client, user) == stored_data


def test_rejected_id_does_not_block_the_other_changes(client, user, other_user):
    push_changes(client, user, build_edit("Ana's"))

    push_changes(client, other_user, build_edit("Taken"), build_change(build_preset("Ben's")))

    assert pull_data(client, other_user) == [build_preset("Ben's")]
