export type DocumentFormat = 'pdf' | 'docx';

export type FileProblem = 'unsupported_type' | 'legacy_word_format' | 'empty_file' | 'too_large';

export const DOCUMENT_MIME_TYPES: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

const FORMATS: DocumentFormat[] = ['pdf', 'docx'];

/** Mail and cloud apps often supply a generic MIME type, or a name without an extension. */
export function getDocumentFormat(fileName: string, mimeType: string): DocumentFormat | undefined {
  return (
    FORMATS.find((format) => DOCUMENT_MIME_TYPES[format] === mimeType) ??
    FORMATS.find((format) => fileName.toLowerCase().endsWith(`.${format}`))
  );
}

/** Returns the reason that the file cannot be uploaded, or null. The server checks its content. */
export function findFileProblem(
  file: { name: string; mimeType: string; sizeBytes: number },
  maxSizeBytes: number,
): FileProblem | null {
  if (!getDocumentFormat(file.name, file.mimeType)) {
    return file.name.toLowerCase().endsWith('.doc') ? 'legacy_word_format' : 'unsupported_type';
  }
  if (file.sizeBytes === 0) return 'empty_file';
  return file.sizeBytes > maxSizeBytes ? 'too_large' : null;
}
