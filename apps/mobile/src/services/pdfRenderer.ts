/** The cache directory that both platforms print to. */
export const PDF_OUTPUT_DIRECTORY = 'Print';

/** In points, 72 to the inch. */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfRenderer {
  /** Prints `html`, whose images must be inline, to a temporary PDF and returns its URI. */
  renderPdf(html: string, layout: PageLayout): Promise<string>;
}
