import sys
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import StreamingResponse

from tutti.api.dependencies import Context, CurrentCaller, CurrentUser, require_user
from tutti.api.documents_upload import describe_upload_body, open_upload
from tutti.schemas.documents import Document
from tutti.services.documents import deletion, queries, submission
from tutti.services.documents.file_names import format_content_disposition
from tutti.services.documents.file_types import FileType

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
FILE_CONTENT = {
    file_type.value: {"schema": {"type": "string", "format": "binary"}} for file_type in FileType
}

router = APIRouter(prefix="/documents", tags=["documents"])


# open_upload limits the body by plan, and answers 402 where max_body_size would answer 413.
@router.post("", max_body_size=sys.maxsize, openapi_extra={"requestBody": describe_upload_body()})
async def upload_document(
    context: Context, caller: CurrentCaller, user: CurrentUser, request: Request
) -> Document:
    await submission.check_upload_allowed(context, user)
    with context.upload_limit_per_ip.acquire_slot(caller.ip_hash):
        async with open_upload(request, caller.limits) as upload:
            job = await submission.submit_upload(context, caller, upload)
    return queries.convert_to_document(job)


@router.get("")
async def list_documents(
    context: Context,
    user: CurrentUser,
    before: Annotated[UUID | None, Query(description="The last id of the previous page.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> list[Document]:
    """Lists the user's documents, newest first."""
    before_id = str(before) if before else None
    return await context.database.run_transaction(queries.list_documents, user.id, before_id, limit)


@router.get("/{document_id}")
async def get_document(context: Context, user: CurrentUser, document_id: UUID) -> Document:
    job = await context.database.run_transaction(queries.get_job, user.id, str(document_id))
    return queries.convert_to_document(job)


@router.delete("/{document_id}", status_code=204)
async def delete_document(context: Context, user: CurrentUser, document_id: UUID) -> None:
    """Deletes the document and its files, and stops its job."""
    await deletion.delete_document(context, user.id, str(document_id))


@router.post("/{document_id}/retry", dependencies=[Depends(require_user)])
async def retry_document(context: Context, caller: CurrentCaller, document_id: UUID) -> Document:
    """Queues a failed job again, under the user's current plan."""
    job = await submission.retry_job(context, caller, str(document_id))
    return queries.convert_to_document(job)


@router.get(
    "/{document_id}/files/{lang}",
    response_class=StreamingResponse,
    responses={200: {"content": FILE_CONTENT}},
)
async def download_document_output(
    context: Context, user: CurrentUser, document_id: UUID, lang: str
) -> StreamingResponse:
    job = await context.database.run_transaction(queries.get_job, user.id, str(document_id))
    output = queries.get_output(job, lang)
    headers = {
        "Content-Disposition": format_content_disposition(output.file_name),
        "Content-Length": str(output.size_bytes),
        "X-Content-Type-Options": "nosniff",
    }
    chunks = await context.storage.open_file(output.file_key)
    return StreamingResponse(chunks, media_type=job.mime_type, headers=headers)


@router.delete("/{document_id}/files/{lang}", status_code=204)
async def delete_document_output(
    context: Context, user: CurrentUser, document_id: UUID, lang: str
) -> None:
    await deletion.delete_output(context, user.id, str(document_id), lang)
