import type { ReactNode } from 'react';
import type { PdfService, PdfViewProps } from '../../src/context/services/services';
import { getSwitch, waitForSlowMode } from '../controls/switches';
import { createFileUri } from './files';

function PdfView({ uri }: PdfViewProps): ReactNode {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0, background: 'white' }} />;
}

/** Keeps the document as HTML, which the browser can show and print. */
export const previewPdf: PdfService = {
  async createPdf(html, fileName) {
    if (getSwitch('pdf') === 'fails') {
      throw new Error('Simulated PDF failure');
    }
    if (getSwitch('pdf') === 'slow') {
      await waitForSlowMode();
    }
    return createFileUri(`${fileName}.html`, html, 'text/html');
  },
  PdfView,
};
