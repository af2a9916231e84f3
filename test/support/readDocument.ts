import type { FakeServices } from './createFakeServices';

/** Returns the text of a document's body, with entities left escaped and whitespace collapsed. */
export function getDocumentText(html: string) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the cell texts of each row that has `td` cells. */
export function getTableRows(html: string) {
  return [...html.matchAll(/<tr\b.*?<\/tr>/gs)]
    .map(([row]) => [...row.matchAll(/<td\b.*?<\/td>/gs)].map(([cell]) => getDocumentText(`<body>${cell}`)))
    .filter(cells => cells.length > 0);
}

/** Returns the text of the last document that the app converted to a PDF. */
export function getLastPdfText({ pdf }: FakeServices) {
  const [html] = pdf.createPdf.mock.lastCall ?? [];
  if (html === undefined) {
    throw new Error('createPdf was not called');
  }
  return getDocumentText(html);
}
