import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { PdfService, PdfViewProps } from '../../src/context/services/services';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../../src/utils/documents/page';
import { getSwitch, waitForSlowMode } from '../controls/switches';
import { createFileUri } from './files';

const PAGE_WIDTH_PX = (PAGE_WIDTH_PT * 4) / 3;
const PAGE_HEIGHT_PX = (PAGE_HEIGHT_PT * 4) / 3;

/** Flows the document into one CSS column per page, which obeys its break rules, and shifts page `pageIndex` into view. */
function createPageStyle(pageIndex: number): string {
  return `<style>
    html { overflow: hidden; }
    section { break-before: column; }
    body {
      width: ${PAGE_WIDTH_PT}pt; height: ${PAGE_HEIGHT_PT}pt; padding: ${PAGE_MARGIN_PT}pt;
      column-count: 1; column-gap: ${2 * PAGE_MARGIN_PT}pt; column-fill: auto;
      translate: ${-pageIndex * PAGE_WIDTH_PT}pt;
    }
  </style>`;
}

/** Shows the HTML as Letter pages, scaled to the available width. */
function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  const [html, setHtml] = useState<string>();
  const [width, setWidth] = useState(0);
  const [pageCount, setPageCount] = useState(1);
  useEffect(() => {
    fetch(uri)
      .then(response => response.text())
      .then(setHtml, onError);
  }, [uri, onError]);

  const scale = width / PAGE_WIDTH_PX;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: 8 }} onContentSizeChange={setWidth}>
      {html !== undefined &&
        Array.from({ length: pageCount }, (_, pageIndex) => (
          <div
            key={pageIndex}
            style={{ position: 'relative', height: PAGE_HEIGHT_PX * scale, overflow: 'hidden', background: 'white' }}
          >
            <iframe
              title={`Page ${pageIndex + 1}`}
              sandbox="allow-same-origin"
              tabIndex={-1}
              srcDoc={html + createPageStyle(pageIndex)}
              onLoad={({ currentTarget }) =>
                setPageCount(Math.ceil((currentTarget.contentDocument?.body.scrollWidth ?? 1) / PAGE_WIDTH_PX))
              }
              style={{
                position: 'absolute',
                width: PAGE_WIDTH_PX,
                height: PAGE_HEIGHT_PX,
                border: 0,
                scale,
                transformOrigin: '0 0',
                pointerEvents: 'none',
              }}
            />
          </div>
        ))}
    </ScrollView>
  );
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
