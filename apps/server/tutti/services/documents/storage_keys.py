"""The layout of stored files.

documents/<document id>/source
documents/<document id>/<attempt id>/<language code>
"""

from tutti.models.document import DocumentJob

DOCUMENTS_DIRECTORY = "documents"


def get_document_directory(document_id: str) -> str:
    return f"{DOCUMENTS_DIRECTORY}/{document_id}"


def get_source_key(job: DocumentJob) -> str:
    return f"{get_document_directory(job.id)}/source"


def get_attempt_directory(job: DocumentJob) -> str:
    """Each attempt has its own directory, so a superseded one cannot touch another's outputs."""
    return f"{get_document_directory(job.id)}/{job.attempt_id}"


def get_output_key(job: DocumentJob, lang: str) -> str:
    return f"{get_attempt_directory(job)}/{lang}"


def parse_document_id(key: str) -> str:
    return key.split("/")[1]
