import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { waitForPaint } from '../../../utils/waitForPaint';
import { getExportFileName } from '../getExportFileName';

/**
 * Captures poster pages one at a time. The caller renders the page at `capturedPageIndex`, while
 * that is not null, with `posterRef`.
 */
export function usePageCapture(event, pageCount) {
  const { viewCapture } = useServices();
  const posterRef = useRef(null);
  const [request, setRequest] = useState(null);

  useEffect(() => {
    request?.onRendered();
  }, [request]);

  /** Resolves the URI of the page's image, or null if the poster was unmounted meanwhile. */
  async function capturePage(pageIndex) {
    if (!posterRef.current) {
      return null;
    }
    await new Promise(onRendered => setRequest({ pageIndex, onRendered }));
    await waitForPaint();
    const suffix = pageCount === 1 ? 'results' : `results-${pageIndex + 1}-of-${pageCount}`;
    return (
      posterRef.current && viewCapture.captureView(posterRef, getExportFileName(event, suffix))
    );
  }

  return {
    posterRef,
    capturedPageIndex: request?.pageIndex ?? null,
    capturePage,
    endCapture: () => setRequest(null),
  };
}
