import { Platform } from 'react-native';

import type { PdfRenderer } from '../services/pdfRenderer';

export function createPdfRendererAdapter(): PdfRenderer {
  return {
    async renderPdf(html, { widthPt, heightPt, marginPt }) {
      const { printToFileAsync } = await import('expo-print');
      // Android ignores the `margins` option and takes them from CSS.
      const pageRule = Platform.OS === 'ios' ? '' : `<style>@page{margin:${marginPt}pt}</style>`;
      const { uri } = await printToFileAsync({
        html: html.replace('</head>', `${pageRule}</head>`),
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's WebView otherwise applies the system's font scale.
        textZoom: 100,
      });
      return uri;
    },
  };
}
