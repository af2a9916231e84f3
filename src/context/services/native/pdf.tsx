import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { CachesDirectoryPath, mkdir, moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { Pdf } from 'react-native-pdf-light';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../../../utils/documents/page';
import type { PdfService, PdfViewProps } from '../services';

/** iOS has no timeout of its own. This exceeds Android's 30 s, so that its converter is idle for the next call. */
const TIMEOUT_MS = 35_000;
const MAX_FILE_NAME_LENGTH = 80;

/** The library has one web view: during a conversion, Android rejects a second call and iOS abandons the first. */
let queue: Promise<unknown> = Promise.resolve();

function createPdf(html: string, fileName: string): Promise<string> {
  const conversion = queue.then(async () => moveToCache(await convertHtml(html), fileName));
  queue = conversion.catch(() => undefined);
  return conversion;
}

/** Resolves with the path of a temporary file. */
function convertHtml(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
    generatePDF({
      html,
      width: PAGE_WIDTH_PT,
      height: PAGE_HEIGHT_PT,
      // These three apply on iOS only. Android takes its margins from the stylesheet.
      padding: PAGE_MARGIN_PT,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Names the file, because Android appends random digits to the library's `fileName`.
 * A directory per PDF keeps a new version from overwriting one that another app is still reading.
 */
async function moveToCache(temporaryPath: string, fileName: string): Promise<string> {
  const directory = `${CachesDirectoryPath}/documents/${nanoid()}`;
  const path = `${directory}/${sanitizeFileName(fileName)}.pdf`;
  await mkdir(directory);
  await moveFile(temporaryPath, path);
  return `file://${path}`;
}

/** Keeps to characters that need no percent-encoding: the share sheet decodes a URI, and the PDF view does not. */
function sanitizeFileName(fileName: string): string {
  const words = fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[A-Za-z0-9]+/g) ?? ['Document'];
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}

function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  return <Pdf source={uri} onError={onError} />;
}

export const nativePdf: PdfService = { createPdf, PdfView };
