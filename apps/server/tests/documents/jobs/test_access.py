import pytest

from tests.documents.jobs.support import get_error

ROUTES_WITH_ID = [
    ("GET", "/documents/{id}"),
    ("POST", "/documents/{id}/retry"),
    ("GET", "/documents/{id}/files/ja"),
    ("DELETE", "/documents/{id}/files/ja"),
    ("DELETE", "/documents/{id}"),
]
ROUTES = [("GET", "/documents"), ("POST", "/documents"), *ROUTES_WITH_ID]


@pytest.mark.parametrize(("method", "path"), ROUTES_WITH_ID)
def test_another_users_document_is_not_found_and_stays_intact(api, other_api, worker, method, path):
    document_id = api.upload_document()
    worker.process_job()

    response = other_api.request(method, path.format(id=document_id))

    assert get_error(response) == (404, "not_found")
    assert api.download_output(document_id).status_code == 200


def test_every_route_refuses_a_guest(client, api):
    document_id = api.upload_document()

    responses = [client.request(method, path.format(id=document_id)) for method, path in ROUTES]

    assert {get_error(response) for response in responses} == {(401, "unauthenticated")}


def test_list_omits_other_users_documents(api, other_api):
    api.upload_document()

    assert other_api.list_ids() == []


def test_list_is_newest_first(api):
    document_ids = [api.upload_document() for _ in range(3)]

    assert api.list_ids() == document_ids[::-1]


def test_list_page_starts_before_the_given_id(api):
    document_ids = [api.upload_document() for _ in range(4)]

    assert api.list_ids(before=document_ids[3], limit=2) == [document_ids[2], document_ids[1]]


def test_list_continues_from_a_deleted_id(api):
    older_id, newer_id = api.upload_document(), api.upload_document()

    api.delete_document(newer_id)

    assert api.list_ids(before=newer_id) == [older_id]


def test_output_of_an_unfinished_job_is_not_found(api):
    assert get_error(api.download_output(api.upload_document())) == (404, "not_found")
