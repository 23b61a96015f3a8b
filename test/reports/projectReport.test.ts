import type { Language } from '@/domain/language';
import type { ProjectDocument } from '@/domain/project';
import { summarizeSeasonOrder } from '@/domain/seasonSummary';
import { createLocalizer } from '@/i18n/localizer';
import { createFileName } from '@/reports/fileName';
import { renderProjectReport } from '@/reports/projectReport';
import { renderSeasonReport } from '@/reports/seasonReport';

import {
  addRecords,
  buildBalance,
  buildCompleteDocument,
  buildDocument,
  buildOrder,
  editProject,
  HYBRID,
} from '../support/builders';

const SPECIAL_NAME = "L'Épine 3/4 <Nord> & Cie";
const ESCAPED_NAME = "L'Épine 3/4 &#60;Nord&#62; &#38; Cie";

function renderHtml(document: ProjectDocument, language: Language = 'en') {
  return renderProjectReport(
    createLocalizer(language),
    document,
    document.project.referenceSnapshot,
    '2026-10-12',
  );
}

function extractText(html: string) {
  return html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  'Long Meadow 10 ha · SU Hyreal · Hauts-de-France · Harvest 2027',
  'To order 26 units of 500,000 seeds',
  'Sowing date 14 Oct 2026',
  'Weight to collect 2,496 g',
  'Count 1 14 plants on 1 m',
  'Target 130 Min 90 Max 145 The stand is within the standard.',
  'Saved 2 Sep 2026',
  'reference data version 1. Its standards are indicative',
])('the report holds "%s"', (expectedText) => {
  expect(extractText(renderHtml(buildCompleteDocument()))).toContain(expectedText);
});

test('the report holds both profit modes', () => {
  const document = addRecords(
    buildCompleteDocument(),
    buildBalance({ mode: 'harvest', hybrid: { ...HYBRID, grainT: 10 } }),
  );

  expect(extractText(renderHtml(document))).toMatch(/Forecast −€70\/ha.*Harvest \+€130\/ha/);
});

test('a missing step says so', () => {
  expect(extractText(renderHtml(buildDocument({}, buildOrder())))).toContain('Sowing Not done yet');
});

test('a stale step gives the reason and the variety that it was calculated for', () => {
  const document = editProject(buildDocument({}, buildOrder()), { varietyId: 'hyligo' });

  expect(extractText(renderHtml(document))).toMatch(
    /Out of date\. The variety has changed\..*for SU Hyreal/,
  );
});

test('the advice is in the report’s language', () => {
  expect(renderHtml(buildCompleteDocument(), 'de')).toContain('Der Bestand liegt im Sollbereich.');
});

test('a name with markup characters is escaped', () => {
  expect(renderHtml(buildDocument({ name: SPECIAL_NAME }))).toContain(`<h1>${ESCAPED_NAME}</h1>`);
});

describe('the season report', () => {
  const documents = [
    buildDocument({ name: SPECIAL_NAME }, buildOrder()),
    buildDocument({ name: 'North Slope' }),
  ];
  const page = { harvestYear: 2027, today: '2026-10-12', referenceVersion: 1 };
  const text = extractText(
    renderSeasonReport(createLocalizer('en'), summarizeSeasonOrder(documents), page),
  );

  test.each([
    'SU Hyreal 26 units of 500,000 seeds €60 €1,560',
    `${ESCAPED_NAME} 10 ha`,
    'Not counted North Slope No order yet',
  ])('holds "%s"', (expectedText) => {
    expect(text).toContain(expectedText);
  });
});

test.each([
  [`Tillera 2027 – ${SPECIAL_NAME}`, "Tillera 2027 - L'Épine 3-4 Nord & Cie.pdf"],
  ['Tillera ../a\\b:c*?"|[#%] 🌾', 'Tillera -a-b c.pdf'],
  ['麦'.repeat(100), `${'麦'.repeat(80)}.pdf`],
])('createFileName makes "%s" valid', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
