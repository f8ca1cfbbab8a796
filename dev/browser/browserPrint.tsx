import type { ReactElement, SyntheticEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { A4_PAGE_PT } from '@/lib/reports/pageLayout';
import type { PdfViewProps, PrintService } from '@/lib/services/deviceServices';
import { createBlobFile } from './browserFiles';

const PAGE_GAP_PX = 32;
const PREVIEW_WIDTH_PX = (A4_PAGE_PT.width * 4) / 3 + 2 * PAGE_GAP_PX;

function BrowserPdfView({ file }: PdfViewProps): ReactElement {
  const { width } = useWindowDimensions();

  function separatePages(event: SyntheticEvent<HTMLIFrameElement>): void {
    event.currentTarget.contentDocument?.head.insertAdjacentHTML(
      'beforeend',
      `<style>.page { margin: 2px auto ${PAGE_GAP_PX}px; outline: 2px solid #D9DFE6; }</style>`,
    );
  }

  return (
    <iframe
      title="Report pages"
      src={file.uri}
      onLoad={separatePages}
      style={{ flex: 1, border: 0, zoom: width / PREVIEW_WIDTH_PX }}
    />
  );
}

/** A page cannot create a PDF, so this fake keeps the report's HTML, which the browser can print to one. */
export const browserPrint: PrintService = {
  createPdf: async (name, html) => createBlobFile(`${name}.html`, 'text/html', html),
  async printPdf(file) {
    const reportWindow = window.open(file.uri);
    reportWindow?.addEventListener('load', () => reportWindow.print());
  },
  PdfView: BrowserPdfView,
};
