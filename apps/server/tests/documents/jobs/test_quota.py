from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.documents.docx_builder import build_paged_docx
from tests.documents.jobs.support import DocumentsApi, get_error
from tutti.services.usage import add_usage, get_current_month

NO_USAGE = {"documents": 0, "pages": 0}
ONE_DOCUMENT_USAGE = {"documents": 1, "pages": 3}


def add_used_documents(database, user, document_count):
    with database.begin_transaction() as session:
        add_usage(session, user.id, get_current_month(), documents=document_count)


def test_done_job_counts_its_pages_once_for_all_targets(api, worker):
    api.upload_document(targetLangs=["ja", "de"])

    worker.process_job()

    assert api.get_document_usage() == ONE_DOCUMENT_USAGE


def test_upload_past_the_monthly_limit_is_refused(api, database, user):
    add_used_documents(database, user, 5)

    assert get_error(api.post_upload()) == (402, "documents_per_month")


def test_concurrent_uploads_cannot_pass_the_monthly_limit(api, database, user, list_stored_files):
    add_used_documents(database, user, 3)

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: api.post_upload(), range(10)))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [402] * 8
    assert list_stored_files() == ["source", "source"]


def test_failed_job_counts_nothing(api, worker, failing_engines):
    api.upload_document()

    worker.process_job()

    assert api.get_document_usage() == NO_USAGE


def test_job_that_succeeds_on_retry_counts_once(api, worker, stub, failing_engines):
    document_id = api.upload_document()
    worker.process_job()
    stub.reset()

    api.retry_document(document_id)
    worker.process_job()

    assert api.get_document_usage() == ONE_DOCUMENT_USAGE


def test_retry_is_refused_once_another_upload_has_reached_the_limit(
    api, worker, database, user, failing_engines
):
    add_used_documents(database, user, 4)
    failed_id = api.upload_document()
    worker.process_job()
    api.upload_document()

    assert get_error(api.retry_document(failed_id)) == (402, "documents_per_month")


def test_job_deleted_while_queued_counts_nothing(api):
    api.delete_document(api.upload_document())

    assert api.get_document_usage() == NO_USAGE


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/documents/{id}"), ("POST", "/account/data-deletion")]
)
def test_job_deleted_after_its_first_engine_call_counts(api, worker, engine_blocker, method, path):
    document_id = api.upload_document()
    job = worker.start_job()
    engine_blocker.wait_for_call()

    api.request(method, path.format(id=document_id))
    job.result()

    assert api.get_document_usage() == ONE_DOCUMENT_USAGE


def test_deleting_a_done_job_leaves_its_count_unchanged(api, worker):
    document_id = api.upload_document()
    worker.process_job()

    api.delete_document(document_id)

    assert api.get_document_usage() == ONE_DOCUMENT_USAGE


def test_deleting_a_failed_job_counts_nothing(api, worker, failing_engines):
    document_id = api.upload_document()
    worker.process_job()

    api.delete_document(document_id)

    assert api.get_document_usage() == NO_USAGE


@pytest.fixture
def rate_limited_api(settings, create_client, user):
    settings.failed_document_rate_per_user = "1/day"
    return DocumentsApi(create_client(), user)


def test_failures_that_reach_an_engine_are_rate_limited(rate_limited_api, worker, failing_engines):
    document_id = rate_limited_api.upload_document()

    worker.process_job()

    assert get_error(rate_limited_api.retry_document(document_id)) == (429, "rate_limited")
    assert get_error(rate_limited_api.post_upload()) == (429, "rate_limited")


def test_failures_before_any_engine_call_are_not_rate_limited(rate_limited_api, worker):
    document_id = rate_limited_api.upload_document(build_paged_docx(11))

    worker.process_job()

    assert rate_limited_api.retry_document(document_id).status_code == 200


def test_daily_cap_per_ip_spans_free_accounts(create_client, user, other_user):
    client = create_client(free_documents_per_ip="1/day")
    DocumentsApi(client, user).upload_document()

    response = DocumentsApi(client, other_user).post_upload()

    assert get_error(response) == (429, "daily_cap_reached")


def test_daily_cap_per_ip_does_not_apply_to_premium(create_client, premium_user):
    api = DocumentsApi(create_client(free_documents_per_ip="1/day"), premium_user)
    api.upload_document()

    assert api.post_upload().status_code == 200
