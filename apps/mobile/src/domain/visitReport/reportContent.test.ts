import { decodeHTML } from 'entities/decode';
import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { seedLesion } from '../../../dev/scenarios/seedLesions';
import { seedReading } from '../../../dev/scenarios/seedModelOutput';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { addCostItem, setCostItemIncluded } from '../costEstimate/costEdits';
import { getCostList } from '../costEstimate/costRepository';
import { toLocalDate } from '../dates/localDate';
import { DIAGNOSIS_NOTICE } from '../photoReadings/readingText';
import { addVisitQuestion } from '../visitQuestions/visitQuestionEdits';
import { getVisitReport } from './getVisitReport';
import { html, toMarkup } from './html';
import { listReportPairs } from './listReportPairs';
import { shareVisitReport } from './shareVisitReport';
import { DEFAULT_REPORT_SECTIONS, selectReportSections } from './visitReport';

let context;

beforeEach(async () => {
  context = await createFakeContext();
  context.clock.setCurrentTime(new Date(2027, 0, 12, 8));
});

async function shareReport(sections = {}) {
  const currentDate = toLocalDate(context.clock.getCurrentTime());
  const fullReport = getVisitReport(context.database, {
    currentDate,
    careDate: currentDate,
    locale: context.deviceInfo.getLocale(),
    pairs: listReportPairs(context.database, {}),
  });
  const report = selectReportSections(fullReport, { ...DEFAULT_REPORT_SECTIONS, ...sections });
  await shareVisitReport(context, report);
  return context.pdfRenderer.requests.at(-1).html;
}

const getText = (markup) => decodeHTML(markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
const getSummaryText = (markup) => getText(markup.split('<h2>')[0]);

describe('content', () => {
  test('a view shows its latest two photos with dates and notes, older first', async () => {
    seedPhoto(context, { daysAgo: 60, note: 'Oldest' });
    seedPhoto(context, { daysAgo: 21, note: 'Red gum' });
    seedPhoto(context, { daysAgo: 0, note: 'Less red' });

    const text = getText(await shareReport());

    expect(text).toContain('Front 3 weeks apart Dec 22, 2026 Red gum Jan 12, 2027 Less red');
    expect(text).not.toContain('Oldest');
  });

  test('photos are inline', async () => {
    seedPhoto(context, {});

    expect(await shareReport()).toContain('src="data:image/jpeg;base64,/9j/');
  });

  test('photos are downsized', async () => {
    seedPhoto(context, {});

    await shareReport();

    expect(context.imageProcessor.requests).toMatchObject([{ maxLongEdge: 1000 }]);
  });

  test('a photo without its file keeps its date and note', async () => {
    const photo = seedPhoto(context, { daysAgo: 0, note: 'Sore gum' });
    context.documentFiles.deletePath(photo.localUri);

    expect(getText(await shareReport())).toContain('file is missing. Jan 12, 2027 Sore gum');
  });

  test('an active spot has its dated history before the photos', async () => {
    seedPhoto(context, {});
    seedLesion(context, { daysAgo: 9, note: 'Stings', events: [{ type: 'same', daysAgo: 2 }] });

    expect(getText(await shareReport())).toContain(
      'Jan 3, 2027 First noticed Stings Jan 10, 2027 About the same Photos',
    );
  });

  test('unchanged check-ins share a row, apart from one with a note', async () => {
    const events = [5, 4, 3].map((daysAgo) => ({ type: 'same', daysAgo }));
    seedLesion(context, {
      daysAgo: 9,
      events: [...events, { type: 'same', daysAgo: 2, note: 'Dry' }],
    });

    expect(getText(await shareReport())).toContain(
      'Jan 7, 2027 About the same 3 check-ins, the last on Jan 9, 2027 Jan 10, 2027 About the same Dry',
    );
  });

  test('the summary keeps a worsening that a later check-in calls better', async () => {
    const events = [
      { type: 'bleeding', daysAgo: 5 },
      { type: 'better', daysAgo: 1 },
    ];
    seedLesion(context, { daysAgo: 9, events });

    expect(getSummaryText(await shareReport())).toContain(
      'first noticed 9 days ago. Bleeding on Jan 7, 2027. Better on Jan 11, 2027.',
    );
  });

  test('the summary says that a spot healed and came back', async () => {
    const events = [
      { type: 'healed', daysAgo: 20 },
      { type: 'reopened', daysAgo: 5 },
      { type: 'same', daysAgo: 1 },
    ];
    seedLesion(context, { daysAgo: 30, events });

    expect(getSummaryText(await shareReport())).toContain(
      'Healed on Dec 23, 2026. Watching again on Jan 7, 2027. About the same on Jan 11, 2027.',
    );
  });

  test.each([
    ['healed', 'Healed'],
    ['examined', 'Seen by a dentist'],
  ])('the summary has a spot that was recently %s', async (type, label) => {
    seedLesion(context, { daysAgo: 400, events: [{ type, daysAgo: 183 }] });

    expect(getSummaryText(await shareReport())).toContain(
      `Earlier spots Sore on left cheek. ${label} on Jul 13, 2026, after 217 days.`,
    );
  });

  test('a recently healed spot has its history and photo', async () => {
    const events = [{ type: 'healed', daysAgo: 2 }];
    seedLesion(context, { daysAgo: 9, note: 'Stings', events, photoDaysAgo: [8] });

    const markup = await shareReport();

    expect(getText(markup)).toContain('First noticed Stings Jan 10, 2027 Healed');
    expect(markup).toContain('<img alt="Photo of Jan 4, 2027"');
  });

  test('a spot that healed over six months ago is left out', async () => {
    seedLesion(context, { daysAgo: 190, events: [{ type: 'healed', daysAgo: 184 }] });

    expect(await shareReport()).not.toContain('Sore on');
  });

  test('the summary starts with the urgent notes of spots and photos, newest first', async () => {
    const events = [{ type: 'same', daysAgo: 2, note: 'My face is swollen' }];
    seedLesion(context, { daysAgo: 9, note: 'Stings', events });
    seedPhoto(context, { daysAgo: 1, note: 'It is hard to swallow' });

    expect(getSummaryText(await shareReport())).toContain(
      'Read first It is hard to swallow Front photo, Jan 11, 2027 ' +
        'My face is swollen Sore on left cheek, Jan 10, 2027 Please look at',
    );
  });

  test('spots that are not chosen leave no note, photo or reading', async () => {
    const lesion = seedLesion(context, { note: 'My face is swollen' });
    seedReading(context, seedPhoto(context, { lesionId: lesion.id }).id, {});

    expect(await shareReport({ lesions: false, readings: true })).not.toMatch(/swollen|<img|<h2/);
  });

  test('the summary has the first three questions and any urgent one', async () => {
    for (const text of [
      'One?',
      'Two?',
      'Three?',
      'Four?',
      'My face is swollen and I have a fever',
    ]) {
      addVisitQuestion(context, { text });
    }

    expect(getSummaryText(await shareReport())).toContain(
      '1 One? 2 Two? 3 Three? 5 My face is swollen and I have a fever and 1 more',
    );
  });

  test('a question that was asked is left out', async () => {
    addVisitQuestion(context, { text: 'Already asked?', asked: true });

    expect(await shareReport()).not.toContain('Already asked?');
  });

  test.each([
    [10, 'on 10 of the last 10 days'],
    [400, 'on 90 of the last 90 days'],
  ])('care after %i logged days is "%s"', async (dayCount, expectedText) => {
    seedCareSessions(context, { dayCount, endDate: '2027-01-12' });

    expect(getSummaryText(await shareReport())).toContain(expectedText);
  });

  test('today is not counted as missed before its first session', async () => {
    seedCareSessions(context, { dayCount: 400, endDate: '2027-01-11' });

    expect(getSummaryText(await shareReport())).toContain('on 90 of the last 90 days');
  });

  test('two days of brushing twice average two sessions a day', async () => {
    seedCareSessions(context, { dayCount: 2, endDate: '2027-01-12' });

    expect(getText(await shareReport())).toContain('2.0 sessions a day');
  });

  test('the cost plan is left out by default', async () => {
    addCostItem(context, { name: 'Crown', costMinor: 120_000, coveragePct: 50 });

    expect(await shareReport()).not.toContain('Crown');
  });

  test('a chosen cost plan has each treatment’s cost, coverage and share', async () => {
    addCostItem(context, { name: 'Crown', costMinor: 120_000, coveragePct: 50 });

    expect(getText(await shareReport({ cost: true }))).toContain('Crown $1,200.00 50% $600.00');
  });

  test('a treatment that is switched off is left out of the cost plan', async () => {
    addCostItem(context, { name: 'Crown', costMinor: 120_000, coveragePct: 50 });
    addCostItem(context, { name: 'Veneer', costMinor: 90_000, coveragePct: 0 });
    const veneer = getCostList(context.database, 'USD').items[1];
    setCostItemIncluded(context, veneer.id, false);

    expect(await shareReport({ cost: true })).not.toContain('Veneer');
  });

  test('a reading is left out by default', async () => {
    seedReading(context, seedPhoto(context, {}).id, { description: 'Model text.' });

    expect(await shareReport()).not.toContain('Model text.');
  });

  test('a chosen reading is printed under the notice', async () => {
    seedReading(context, seedPhoto(context, {}).id, { description: 'Model text.' });

    const text = getText(await shareReport({ readings: true }));

    expect(text.split(DIAGNOSIS_NOTICE)[1]).toContain('Model text.');
  });
});

describe('typed text', () => {
  test.each(['😟 هل أحتاج؟', '<b>bold</b>', "'; --", '</head>$& &amp;'])(
    '%s is printed as typed in every field',
    async (text) => {
      seedPhoto(context, { note: text });
      seedLesion(context, { note: text });
      addVisitQuestion(context, { text, answer: text });
      addCostItem(context, { name: text, costMinor: 100, coveragePct: 0 });

      const printedText = getText(await shareReport({ cost: true }));

      // Five fields, and the question again in the summary.
      expect(printedText.split(text).length - 1).toBe(6);
    },
  );

  test('any string is inserted without markup and decodes to itself', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        const markup = toMarkup(html`${text}`);

        expect(markup).not.toMatch(/[<>"']/);
        expect(decodeHTML(markup)).toBe(text);
      }),
    );
  });
});
