import type { ReactNode } from 'react';
import { generatePDF } from 'react-native-html-to-pdf';
import { Pdf } from 'react-native-pdf-light';
import type { PdfService, PdfViewProps } from '../services';

async function createPdf(html: string, fileName: string): Promise<string> {
  const { filePath } = await generatePDF({ html, fileName, width: 612, height: 792, bgColor: '#FFFFFF' });
  return `file://${filePath}`;
}

function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  return <Pdf source={uri.replace('file://', '')} onError={onError} />;
}

export const nativePdf: PdfService = { createPdf, PdfView };
