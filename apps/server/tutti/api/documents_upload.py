"""Parses the upload's multipart body.

FastAPI reads the whole body of a route with an UploadFile parameter before authentication runs,
so the route takes the raw request and calls open_upload once it knows the caller's plan.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.plans import Limits
from tutti.schemas.documents import DocumentUploadFields
from tutti.services.documents.submission import Upload, check_document_size
from tutti.services.storage.base import StorageError

# The allowance for the boundaries, the part headers and the fields other than `file`.
FORM_OVERHEAD_BYTES = 64 * 1024
MAX_FIELD_COUNT = 256
MAX_FIELD_BYTES = 8 * 1024


def describe_upload_body() -> dict[str, Any]:
    """Return the OpenAPI request body, which FastAPI cannot infer from the raw request."""
    schema = DocumentUploadFields.model_json_schema(ref_template="#/components/schemas/{model}")
    # The referenced schemas are already components, through the response model.
    del schema["$defs"]
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"].append("file")
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


@asynccontextmanager
async def open_upload(request: Request, limits: Limits) -> AsyncIterator[Upload]:
    """Stream the file into an unnamed temporary file, stopping at the plan's size limit."""
    form = await _parse_form(request, limits)
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ServiceError(ErrorCode.INVALID_REQUEST, "file: a file part is required")
        fields = _validate_fields(form)
        yield Upload(file.file, fields.file_name or file.filename or "", file.size or 0, fields)
    finally:
        await form.close()


async def _parse_form(request: Request, limits: Limits) -> FormData:
    check_document_size(int(request.headers.get("content-length", 0)) - FORM_OVERHEAD_BYTES, limits)
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        check_document_size(received_byte_count - FORM_OVERHEAD_BYTES, limits)
        return message

    limited_request = Request(request.scope, receive_within_limit)
    try:
        return await limited_request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
        )
    except ClientDisconnect:
        raise ServiceError(ErrorCode.INVALID_REQUEST, "The upload was interrupted") from None
    except OSError as error:
        raise StorageError(f"cannot write the temporary file: {error.strerror}") from error


def _validate_fields(form: FormData) -> DocumentUploadFields:
    try:
        return DocumentUploadFields.model_validate(
            {**form, "targetLangs": form.getlist("targetLangs")}
        )
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
