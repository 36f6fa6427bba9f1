import type { PageLayout, PdfRenderer } from '../../src/services/pdfRenderer';
import type { FakeDisk } from './createFakeDisk';

export interface FakePdfRenderer extends PdfRenderer {
  behavior: 'succeed' | 'fail' | 'hang';
  requests: { html: string; layout: PageLayout }[];
}

/** Writes the HTML itself in place of a PDF. */
export function createFakePdfRenderer(disk: FakeDisk): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    behavior: 'succeed',
    requests: [],
    async renderPdf(html, layout) {
      renderer.requests.push({ html, layout });
      if (renderer.behavior === 'fail') throw new Error('Fake PDF renderer failed');
      if (renderer.behavior === 'hang') await new Promise(() => undefined);
      const path = `cache/Print/${renderer.requests.length}.pdf`;
      disk.writeFile(path, new TextEncoder().encode(html));
      return disk.getUri(path);
    },
  };
  return renderer;
}
