import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './stack';
import { getButton, selectTargets } from './translate';

/** Evaluates a bytes expression with the document builders of the server's tests. */
function evaluatePython(expression: string, input?: Buffer): Buffer {
  const imports = 'import sys; from tests.documents import docx_builder, pdf_builder';
  const code = `${imports}; sys.stdout.buffer.write(${expression})`;
  const cwd = path.join(REPOSITORY_DIRECTORY, 'apps/server');
  return execFileSync('poetry', ['run', 'python', '-c', code], { cwd, input });
}

export function buildDocx(pageCount: number): Buffer {
  return evaluatePython(`docx_builder.build_paged_docx(${pageCount})`);
}

export function buildPdf(pageCount: number): Buffer {
  return evaluatePython(`pdf_builder.build_text_pdf(${pageCount})`);
}

export function readDocxParagraphs(docx: Buffer): string[] {
  const paragraphs = 'docx_builder.read_paragraph_texts(sys.stdin.buffer.read())';
  return evaluatePython(`'\\n'.join(${paragraphs}).encode()`, docx).toString().split('\n');
}

/** Picks a file on the Documents tab. Its type is the generic one, as mail apps supply it. */
export async function pickFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload').click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function submitUpload(page: Page, targetNames: string[]) {
  await selectTargets(page, targetNames);
  await getButton(page, 'Translate document').click();
}

/** In the preview, a browser download replaces the share sheet. */
export async function openOutput(page: Page, languageName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, `Open ${languageName}`).click();
  return download;
}
