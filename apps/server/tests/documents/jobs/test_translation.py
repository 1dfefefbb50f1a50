import io
from urllib.parse import unquote
from uuid import uuid4

import pikepdf

from dev.stub.pseudo_translation import pseudo_translate
from tests.documents.docx_builder import build_docx, build_paragraph, read_paragraph_texts
from tests.documents.jobs.support import THREE_PAGE_DOCX, DocumentsApi, wait_until
from tests.documents.pdf_builder import build_pdf, build_text_pdf, draw_image, draw_text
from tutti.core.clock import get_utc_now
from tutti.core.languages import LANGUAGES


def push_glossary(api, japanese_terms):
    now = get_utc_now().isoformat()
    terms = [{"term": term, "translations": {"ja": text}} for term, text in japanese_terms.items()]
    changes = [
        {"id": str(uuid4()), "kind": "glossary_term", "editedAt": now, "data": term}
        for term in terms
    ]
    api.request("POST", "/sync/push", json={"sentAt": now, "changes": changes}).raise_for_status()


def get_gemini_bodies(stub):
    return "".join(request["body"] for request in stub.get_requests("gemini"))


def test_acceptance_check_6_status_moves_from_queued_to_done(api, worker, engine_blocker):
    document_id = api.upload_document(THREE_PAGE_DOCX, targetLangs=["ja"])
    statuses = [api.get_status(document_id)]

    job = worker.start_job()
    engine_blocker.wait_for_call()
    statuses.append(api.get_status(document_id))
    engine_blocker.release()
    job.result()

    assert [*statuses, api.get_status(document_id)] == ["queued", "processing", "done"]


def test_acceptance_check_6_output_is_the_translated_docx(api, worker):
    document_id = api.upload_document(THREE_PAGE_DOCX, targetLangs=["ja"])

    worker.process_job()

    source_texts = read_paragraph_texts(THREE_PAGE_DOCX)
    expected_texts = [pseudo_translate(text, LANGUAGES["ja"]) for text in source_texts]
    assert read_paragraph_texts(api.download_output(document_id).content) == expected_texts


def test_pdf_source_gives_a_pdf_output(api, worker):
    document_id = api.upload_document(build_text_pdf(2), "Lease.pdf", targetLangs=["de"])

    worker.process_job()

    response = api.download_output(document_id, "de")
    assert response.headers["Content-Type"] == "application/pdf"
    with pikepdf.open(io.BytesIO(response.content)) as pdf:
        assert len(pdf.pages) == 2


def test_scanned_pages_of_a_pdf_are_reported(api, worker):
    content = build_pdf(draw_text("The rent is due on Monday."), draw_image())
    document_id = api.upload_document(content, targetLangs=["de"])

    worker.process_job()

    assert api.get_document(document_id)["pagesWithoutText"] == [2]


def test_outputs_are_named_and_in_target_order(api, worker):
    document_id = api.upload_document(targetLangs=["ja", "ar", "de"])

    worker.process_job()

    file_names = [output["fileName"] for output in api.get_document(document_id)["outputs"]]
    assert file_names == ["Lease (Japanese).docx", "Lease (Arabic).docx", "Lease (German).docx"]


def test_unicode_file_name_survives_to_the_download(api, worker):
    file_name = "Résumé 履歴書 (final).PDF"
    document_id = api.upload_document(build_text_pdf(), file_name, targetLangs=["de"])

    worker.process_job()

    disposition = api.download_output(document_id, "de").headers["Content-Disposition"]
    assert unquote(disposition).endswith("''Résumé 履歴書 (final) (German).pdf")


def test_target_in_the_source_language_returns_the_file_unchanged(api, worker):
    document_id = api.upload_document(sourceLang="en", targetLangs=["en"])

    worker.process_job()

    assert api.download_output(document_id, "en").content == THREE_PAGE_DOCX


def test_detected_language_is_kept_with_the_job(api, worker):
    document_id = api.upload_document(sourceLang="auto")

    worker.process_job()

    assert api.get_document(document_id)["detectedLang"] == "en"


def test_tone_reaches_the_engine(api, worker, stub):
    api.upload_document()
    worker.process_job()
    default_body = get_gemini_bodies(stub)
    stub.reset()
    api.upload_document(tone="informal")

    worker.process_job()

    assert get_gemini_bodies(stub).count("informal") > default_body.count("informal")


def test_context_reaches_the_engine(api, worker, stub):
    api.upload_document(context="For my flatmate")

    worker.process_job()

    assert "For my flatmate" in get_gemini_bodies(stub)


def test_only_the_owners_glossary_terms_that_occur_reach_the_engine(api, other_api, worker, stub):
    push_glossary(api, {"deposit": "SHIKIKIN", "balcony": "BERANDA"})
    push_glossary(other_api, {"rent": "YACHIN"})
    api.upload_document(build_docx(build_paragraph("Pay the deposit with the rent.")))

    worker.process_job()

    bodies = get_gemini_bodies(stub)
    assert [text for text in ("SHIKIKIN", "BERANDA", "YACHIN") if text in bodies] == ["SHIKIKIN"]


def test_free_job_calls_no_premium_engine(api, worker, stub, failing_engines):
    api.upload_document()

    worker.process_job()

    assert {request["engine"] for request in stub.get_requests()} == {"gemini", "google"}


def test_premium_job_falls_back_to_a_premium_engine(premium_api, worker, failing_engines):
    document_id = premium_api.upload_document()

    worker.process_job()

    assert premium_api.get_status(document_id) == "done"


def test_progress_events_rise_with_the_finished_work(client, user, api, worker, engine_blocker):
    half_done_progress = 52
    with client.websocket_connect("/events") as socket:
        socket.send_json({"sessionToken": user.token})
        socket.receive_json()
        document_id = api.upload_document(targetLangs=["de", "ja"])
        progress_values = [socket.receive_json()["progress"]]

        worker.start_job()
        wait_until(lambda: api.get_document(document_id)["progress"] == half_done_progress)
        engine_blocker.release()
        while progress_values[-1] < 100:
            progress_values.append(socket.receive_json()["progress"])

    assert half_done_progress in progress_values
    assert progress_values == sorted(progress_values)


def test_another_api_process_serves_the_output(api, worker, create_client, user):
    document_id = api.upload_document()
    worker.process_job()

    response = DocumentsApi(create_client(), user).download_output(document_id)

    assert len(response.content) == api.get_document(document_id)["outputs"][0]["sizeBytes"]


def test_finished_job_leaves_no_file_on_the_worker(api, worker, temporary_directory):
    api.upload_document()

    worker.process_job()

    assert list(temporary_directory.iterdir()) == []
