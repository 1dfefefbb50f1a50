import logging
import threading
from unittest.mock import MagicMock, Mock

import pytest

from tests.documents.docx_builder import build_paged_docx
from tests.documents.jobs.support import TIMEOUT_SECONDS, get_error, wait_until
from tests.documents.pdf_builder import build_pdf, build_text_pdf, draw_image, draw_text
from tutti.core.document_errors import DocumentErrorCode
from tutti.core.logging import create_log_formatter
from tutti.services.documents import handler, workspace
from tutti.services.documents.failure_reasons import FAILURE_REASONS


def test_each_error_code_has_its_own_reason():
    assert len({FAILURE_REASONS[code] for code in DocumentErrorCode}) == len(DocumentErrorCode)


def test_acceptance_check_7_page_limit(api, worker):
    document_id = api.upload_document(build_text_pdf(12), "Report.pdf")

    worker.process_job()

    document = api.get_document(document_id)
    assert (document["status"], document["errorCode"]) == ("failed", "page_limit")
    assert document["error"] == (
        "This document has 12 pages, which is over your plan's page limit of 10."
    )
    assert api.get_document_usage() == {"documents": 0, "pages": 0}


def test_pages_are_counted_before_any_engine_call(api, worker, stub):
    api.upload_document(build_paged_docx(11), sourceLang="auto")

    worker.process_job()

    assert stub.get_requests() == []


def test_scan_fails_with_no_readable_text(api, worker):
    document_id = api.upload_document(build_pdf(draw_image()))

    worker.process_job()

    assert api.get_document(document_id)["error"] == "No readable text found"


def test_pdf_that_needs_a_password_says_so(api, worker):
    document_id = api.upload_document(build_pdf(draw_text("Salary"), user_password="secret"))

    worker.process_job()

    assert "password-protected" in api.get_document(document_id)["error"]


def test_retry_after_an_upgrade_uses_the_premium_page_limit(api, worker, sign_in, user):
    document_id = api.upload_document(build_paged_docx(11))
    worker.process_job()
    sign_in(user.email, is_premium=True)

    api.retry_document(document_id).raise_for_status()
    worker.process_job()

    assert api.get_status(document_id) == "done"


def test_retry_clears_the_failure(api, worker, failing_engines):
    document_id = api.upload_document()
    worker.process_job()

    document = api.retry_document(document_id).json()

    assert (document["status"], document["progress"], document["error"]) == ("queued", 0, None)


def test_only_a_failed_job_can_be_retried(api):
    assert get_error(api.retry_document(api.upload_document())) == (409, "conflict")


def test_one_failed_target_fails_the_job_and_removes_the_other_outputs(
    api, worker, stub, engine_blocker, list_stored_files
):
    document_id = api.upload_document(targetLangs=["de", "ja"])
    job = worker.start_job()
    wait_until(lambda: "de" in list_stored_files())

    stub.set_engine("gemini", mode="error")
    stub.set_engine("google", mode="error")
    engine_blocker.release()
    job.result()

    assert api.get_document(document_id)["errorCode"] == "engines_unavailable"
    assert list_stored_files() == ["source"]


def test_full_storage_fails_the_job_and_keeps_its_source(
    api, worker, fill_storage, list_stored_files
):
    document_id = api.upload_document()

    with fill_storage():
        worker.process_job()

    assert api.get_document(document_id)["errorCode"] == "storage_unavailable"
    assert list_stored_files() == ["source"]


def test_job_fails_at_its_time_limit(api, worker, engine_blocker):
    document_id = api.upload_document()

    worker.process_job(job_timeout_seconds=0.1)

    assert api.get_document(document_id)["errorCode"] == "time_limit"


def test_parser_that_hangs_fails_the_job_before_the_process_is_replaced(api, worker, monkeypatch):
    is_released = threading.Event()
    hanging_document = MagicMock(__enter__=lambda _: is_released.wait(TIMEOUT_SECONDS))
    monkeypatch.setattr(handler, "open_docx", Mock(return_value=hanging_document))
    monkeypatch.setattr(workspace, "THREAD_STOP_TIMEOUT_SECONDS", 0.01)
    document_id = api.upload_document()

    with pytest.raises(workspace.UnresponsiveThreadError):
        worker.process_job(file_timeout_seconds=0.2)
    is_released.set()

    assert api.get_document(document_id)["errorCode"] == "time_limit"


@pytest.mark.parametrize(
    ("exception", "expected_code"),
    [(MemoryError, "complexity_limit"), (KeyError, "internal_error")],
)
def test_exception_in_a_parser_fails_the_job(api, worker, monkeypatch, exception, expected_code):
    monkeypatch.setattr(handler, "open_docx", Mock(side_effect=exception))
    document_id = api.upload_document()

    worker.process_job()

    assert api.get_document(document_id)["errorCode"] == expected_code


def test_log_of_a_failure_holds_no_user_text(api, worker, monkeypatch, caplog):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "formatter", create_log_formatter())
    monkeypatch.setattr(handler, "open_docx", Mock(side_effect=ValueError("Confidential text")))
    api.upload_document(part_name="Confidential.docx", context="Confidential context")

    worker.process_job()

    assert "ValueError" in caplog.text
    assert "Confidential" not in caplog.text
