"""Translates one document. It reports progress, and leaves the job's status to the runner."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import aiofiles.os

from tutti.core.languages import LANGUAGES, Language, get_source_language
from tutti.core.plans import PLAN_LIMITS
from tutti.models.document import DocumentJob, StoredOutput
from tutti.schemas.glossary import GlossaryTerm
from tutti.services.documents.docx.document import open_docx
from tutti.services.documents.file_types import FileType
from tutti.services.documents.job_state import JobResult
from tutti.services.documents.pdf.document import open_pdf
from tutti.services.documents.progress import ProgressTracker
from tutti.services.documents.segments.translator import TranslatedSegments, translate_segments
from tutti.services.documents.source_document import DocumentLimits, SourceDocument
from tutti.services.documents.storage_keys import get_output_key, get_source_key
from tutti.services.documents.workspace import Workspace
from tutti.services.engines.base import Engine, TranslationOptions
from tutti.services.engines.concurrency import gather_results
from tutti.services.storage.base import Storage
from tutti.services.storage.local_files import read_chunks, write_chunks
from tutti.services.translation.glossary import resolve_terms


@dataclass(frozen=True)
class DocumentHandler:
    job: DocumentJob
    glossary_terms: Sequence[GlossaryTerm]
    engines: Sequence[Engine]
    storage: Storage
    workspace: Workspace
    progress: ProgressTracker
    before_engine_call: Callable[[int], Awaitable[None]]
    """Awaited with the page count before each engine call."""

    async def translate_document(self) -> JobResult:
        document = await self._open_source()
        self.progress.record_source_read()
        target_results = await gather_results(
            self._process_target(document, LANGUAGES[lang]) for lang in self.job.target_langs
        )
        return JobResult(
            page_count=document.page_count,
            pages_without_text=list(document.pages_without_text),
            detected_lang=next((lang for _, lang in target_results if lang), None),
            outputs=[output for output, _ in target_results],
        )

    async def _open_source(self) -> SourceDocument:
        """Raises DocumentError past the plan's page or character limit."""
        self.workspace.create_directory()
        source_path = self._get_path("source")
        await write_chunks(source_path, await self.storage.open_file(get_source_key(self.job)))
        plan_limits = PLAN_LIMITS[self.job.plan]
        limits = DocumentLimits(plan_limits.pages_per_document, plan_limits.characters_per_document)
        open_document = open_pdf if self.job.mime_type == FileType.PDF else open_docx
        return await self.workspace.enter_context(open_document(source_path, limits))

    async def _process_target(
        self, document: SourceDocument, target: Language
    ) -> tuple[StoredOutput, str | None]:
        """Return the stored output and the detected source language."""
        glossary = resolve_terms(self.glossary_terms, target)
        translated = await translate_segments(
            self.engines,
            document.segments,
            get_source_language(self.job.source_lang),
            target,
            TranslationOptions(self.job.tone, self.job.context, glossary),
            before_engine_call=partial(self.before_engine_call, document.page_count),
            on_progress=partial(self.progress.record_translated_fraction, target.code),
        )
        output_path = await self._write_output(document, translated, target)
        return await self._store_output(output_path, target.code), translated.detected_lang

    async def _write_output(
        self, document: SourceDocument, translated: TranslatedSegments, target: Language
    ) -> Path:
        if translated.is_same_language:
            return self._get_path("source")
        output_path = self._get_path(target.code)
        await self.workspace.run_blocking(
            document.write_translation, translated.translations, target, output_path
        )
        return output_path

    async def _store_output(self, output_path: Path, lang: str) -> StoredOutput:
        file_key = get_output_key(self.job, lang)
        await self.storage.write_file(file_key, read_chunks(output_path))
        self.progress.record_stored_output()
        size_bytes = await aiofiles.os.path.getsize(output_path)
        return StoredOutput(lang=lang, file_key=file_key, size_bytes=size_bytes)

    def _get_path(self, stem: str) -> Path:
        return self.workspace.directory / (stem + FileType(self.job.mime_type).extension)
