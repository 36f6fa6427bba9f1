import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfRendererAdapter } from './createPdfRendererAdapter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));

const HTML = '<head></head>';
const LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 40 };

afterEach(() => {
  Platform.OS = 'ios';
});

test('iOS gets the margins as an option alone', async () => {
  expect(await createPdfRendererAdapter().renderPdf(HTML, LAYOUT)).toBe('file:///a.pdf');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: HTML,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('Android gets the margins in CSS', async () => {
  Platform.OS = 'android';

  await createPdfRendererAdapter().renderPdf(HTML, LAYOUT);

  expect(printToFileAsync.mock.lastCall[0].html).toContain('@page{margin:40pt}');
});
