import asyncio
import threading
from functools import partial

from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

from tests.documents.docx_builder import build_paged_docx
from tutti.core.worker_settings import WorkerSettings
from tutti.models.document import DocumentJob
from tutti.services.documents.runner import process_next_job
from tutti.services.documents.worker_context import open_worker_context

TIMEOUT_SECONDS = 90
THREE_PAGE_DOCX = build_paged_docx(3)


def wait_until(condition):
    Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_fixed(0.02),
        stop=stop_after_delay(TIMEOUT_SECONDS),
    )(condition)


def update_job(database, document_id, **values):
    with database.begin_transaction() as session:
        session.get(DocumentJob, document_id).sqlmodel_update(values)


def get_error(response):
    body = response.json()
    return response.status_code, body.get("limitName", body.get("code"))


class DocumentsApi:
    """The document routes, as one user calls them."""

    def __init__(self, client, user):
        self._client = client
        self._user = user

    def request(self, method, path, **options):
        return self._client.request(method, path, headers=self._user.headers, **options)

    def post_upload(self, content=THREE_PAGE_DOCX, part_name="Lease.docx", **fields):
        data = {"sourceLang": "en", "targetLangs": ["ja"], **fields}
        files = {"file": (part_name, content, "application/octet-stream")}
        return self.request("POST", "/documents", data=data, files=files)

    def upload_document(self, *arguments, **fields):
        return self.post_upload(*arguments, **fields).raise_for_status().json()["id"]

    def get_document(self, document_id):
        return self.request("GET", f"/documents/{document_id}").raise_for_status().json()

    def get_status(self, document_id):
        return self.get_document(document_id)["status"]

    def list_ids(self, **parameters):
        documents = self.request("GET", "/documents", params=parameters).json()
        return [document["id"] for document in documents]

    def download_output(self, document_id, lang="ja"):
        return self.request("GET", f"/documents/{document_id}/files/{lang}")

    def retry_document(self, document_id):
        return self.request("POST", f"/documents/{document_id}/retry")

    def delete_document(self, document_id):
        return self.request("DELETE", f"/documents/{document_id}")

    def get_document_usage(self):
        usage = self.request("GET", "/usage").json()
        return {"documents": usage["documents"], "pages": usage["pages"]}


class InProcessWorker:
    """Runs the worker's tasks on demand, without Celery."""

    def __init__(self, dependencies, database, queue, executor):
        self.queue = queue
        self._dependencies = dependencies
        self._database = database
        self._executor = executor

    def run_task(self, task, *arguments, **setting_overrides):
        settings = WorkerSettings(**{"heartbeat_interval_seconds": 0.02, **setting_overrides})

        async def run_in_context():
            async with open_worker_context(
                self._dependencies, settings, self._database, self.queue
            ) as context:
                await task(context, *arguments)

        asyncio.run(run_in_context())

    def process_job(self, **setting_overrides):
        self.run_task(process_next_job, **setting_overrides)

    def start_job(self, **setting_overrides):
        """Return a future of process_job."""
        return self._executor.submit(self.process_job, **setting_overrides)

    def consume_messages(self, queue_name):
        """Empty a broker queue, and return each message's task name and arguments."""
        with self.queue.celery_app.connection_for_read() as connection:
            get_message = partial(connection.default_channel.basic_get, queue_name, no_ack=True)
            return [(item.headers["task"], item.payload[0]) for item in iter(get_message, None)]


class EngineBlocker:
    """Blocks Gemini's calls into Japanese until `release` is called."""

    def __init__(self):
        self._is_called = threading.Event()
        self._is_released = threading.Event()

    async def block_call(self):
        self._is_called.set()
        while not await asyncio.to_thread(self._is_released.wait, 0.02):
            pass

    def wait_for_call(self):
        assert self._is_called.wait(TIMEOUT_SECONDS)

    def release(self):
        self._is_released.set()
