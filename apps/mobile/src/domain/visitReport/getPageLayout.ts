import type { PageLayout } from '../../services/pdfRenderer';

/** The regions where US Letter is the usual paper. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const MARGIN_PT = 40;

/** US Letter or A4. */
export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode)
    ? { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT }
    : { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
}
