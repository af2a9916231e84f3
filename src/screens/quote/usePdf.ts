import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/services/ServicesContext';

type PdfState = { status: 'busy' | 'failed' } | { status: 'ready'; uri: string };

interface PdfRequest {
  html: string;
  fileName: string;
}

interface PdfController {
  state: PdfState;
  retry(): void;
  /** For a file that was created but cannot be shown. */
  reportFailure(): void;
}

/** Creates the PDF of `html`. A change made while another screen is on top waits until this screen has focus. */
export function usePdf(html: string, fileName: string): PdfController {
  const { pdf } = useServices();
  const isFocused = useIsFocused();
  const [request, setRequest] = useState<PdfRequest>({ html, fileName });
  const [outcome, setOutcome] = useState<{ request: PdfRequest; state: PdfState }>();
  if (isFocused && (request.html !== html || request.fileName !== fileName)) {
    setRequest({ html, fileName });
  }

  useEffect(() => {
    let isCurrent = true;
    pdf.createPdf(request.html, request.fileName).then(
      uri => isCurrent && setOutcome({ request, state: { status: 'ready', uri } }),
      () => isCurrent && setOutcome({ request, state: { status: 'failed' } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, request]);

  return {
    state: outcome?.request === request ? outcome.state : { status: 'busy' },
    retry: () => setRequest({ ...request }),
    reportFailure: useCallback(() => setOutcome({ request, state: { status: 'failed' } }), [request]),
  };
}
