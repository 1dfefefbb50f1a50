import httpx2
import pytest

from tests.documents.jobs.support import THREE_PAGE_DOCX, DocumentsApi, get_error
from tutti.core.plans import MEBIBYTE, PLAN_LIMITS, Plan
from tutti.services.documents.file_types import FileType
from tutti.services.documents.queue import JOB_QUEUE_NAME, PROCESS_JOB_TASK_NAME

FREE_SIZE_LIMIT = PLAN_LIMITS[Plan.FREE].document_size_bytes


def build_padded_pdf(size_bytes):
    return b"%PDF-1.7\n".ljust(size_bytes)


def stream_large_upload(client, headers):
    """Offer 100 MiB in chunks, and return the response and the mebibytes that were read."""
    read_mebibytes = 0

    async def generate_body():
        nonlocal read_mebibytes
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        for _ in range(100):
            read_mebibytes += 1
            yield bytes(MEBIBYTE)

    async def call_app(scope, receive, send):
        await client.app({**scope, "state": dict(client.app_state)}, receive, send)

    async def post_body():
        # TestClient would read the whole body before calling the app.
        transport = httpx2.ASGITransport(call_app)
        async with httpx2.AsyncClient(transport=transport, headers=headers) as streaming_client:
            streaming_client.headers["Content-Type"] = "multipart/form-data; boundary=b"
            return await streaming_client.post(
                "http://testserver/documents", content=generate_body()
            )

    return client.portal.call(post_body), read_mebibytes


def test_upload_answers_with_the_queued_job(api):
    document = api.post_upload(targetLangs=["ja", "de"], tone="formal", context="A lease").json()

    expected_fields = {
        "fileName": "Lease.docx",
        "mimeType": FileType.DOCX,
        "sizeBytes": len(THREE_PAGE_DOCX),
        "targetLangs": ["ja", "de"],
        "tone": "formal",
        "context": "A lease",
        "status": "queued",
        "progress": 0,
        "outputs": [],
        "error": None,
    }
    assert {name: document[name] for name in expected_fields} == expected_fields


def test_upload_sends_one_message_to_the_workers(api, worker):
    api.upload_document()

    assert worker.consume_messages(JOB_QUEUE_NAME) == [(PROCESS_JOB_TASK_NAME, [])]


def test_type_is_judged_by_content_and_not_by_name(api):
    document = api.post_upload(THREE_PAGE_DOCX, "Lease.pdf").json()

    assert (document["mimeType"], document["fileName"]) == (FileType.DOCX, "Lease.docx")


def test_file_name_field_replaces_a_percent_encoded_part_name(api):
    document = api.post_upload(part_name="Caf%C3%A9.docx", fileName="Café 🎉.docx").json()

    assert api.get_document(document["id"])["fileName"] == "Café 🎉.docx"


def test_refused_file_leaves_no_job_and_no_file(api, list_stored_files):
    response = api.post_upload(b"Dear Ana,")

    assert get_error(response) == (415, "unsupported_type")
    assert (api.list_ids(), list_stored_files()) == ([], [])


@pytest.mark.parametrize(
    "fields",
    [
        {"targetLangs": []},
        {"targetLangs": ["ja", "ja"]},
        {"targetLangs": ["klingon"]},
        {"sourceLang": "klingon"},
        {"tone": "angry"},
        {"context": "a" * 301},
        {"fileName": "a" * 10_000},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_field_is_refused(api, fields):
    assert get_error(api.post_upload(**fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content_type", ["multipart/form-data; boundary=b", "multipart/form-data", "application/json"]
)
def test_body_without_a_file_part_is_refused(client, user, content_type):
    headers = {**user.headers, "Content-Type": content_type}

    response = client.post("/documents", content=b"{}", headers=headers)

    assert get_error(response) == (422, "invalid_request")


def test_fourth_target_needs_premium(api):
    response = api.post_upload(targetLangs=["ja", "de", "fr", "es"])

    assert get_error(response) == (402, "targets_per_job")


def test_file_of_exactly_the_size_limit_is_accepted(api):
    assert api.post_upload(build_padded_pdf(FREE_SIZE_LIMIT)).json()["sizeBytes"] == FREE_SIZE_LIMIT


def test_file_one_byte_over_the_size_limit_is_refused(api):
    response = api.post_upload(build_padded_pdf(FREE_SIZE_LIMIT + 1))

    assert get_error(response) == (402, "document_size")


def test_premium_accepts_a_file_over_the_free_size_limit(premium_api):
    assert premium_api.post_upload(build_padded_pdf(FREE_SIZE_LIMIT + MEBIBYTE)).status_code == 200


def test_streamed_upload_is_cut_off_at_the_size_limit(client, user):
    response, read_mebibytes = stream_large_upload(client, user.headers)

    assert (get_error(response), read_mebibytes) == ((402, "document_size"), 11)


def test_declared_length_over_the_size_limit_is_refused_before_reading(client, user):
    headers = {**user.headers, "Content-Length": str(100 * MEBIBYTE)}

    response, read_mebibytes = stream_large_upload(client, headers)

    assert (get_error(response), read_mebibytes) == ((402, "document_size"), 0)


def test_guest_is_refused_before_the_body_is_read(client):
    response, read_mebibytes = stream_large_upload(client, {})

    assert (get_error(response), read_mebibytes) == ((401, "unauthenticated"), 0)


def test_upload_to_full_storage_is_refused_and_leaves_nothing(api, fill_storage, list_stored_files):
    with fill_storage():
        response = api.post_upload()

    assert get_error(response) == (503, "storage_unavailable")
    assert (api.list_ids(), list_stored_files()) == ([], [])


def test_upload_past_the_concurrency_limit_per_ip_is_refused(create_client, user):
    api = DocumentsApi(create_client(max_uploads_per_ip=0), user)

    assert get_error(api.post_upload()) == (503, "overloaded")


def test_openapi_describes_the_multipart_body(client):
    body = client.app.openapi()["paths"]["/documents"]["post"]["requestBody"]

    required_names = body["content"]["multipart/form-data"]["schema"]["required"]
    assert sorted(required_names) == ["file", "sourceLang", "targetLangs"]
