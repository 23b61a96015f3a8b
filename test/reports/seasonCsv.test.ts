import Papa from 'papaparse';

import type { Language } from '@/domain/language';
import type { ProjectDocument } from '@/domain/project';
import { createLocalizer } from '@/i18n/localizer';
import { renderSeasonCsv } from '@/reports/seasonCsv';

import { buildCompleteDocument, buildDocument, editProject } from '../support/builders';

function parseFirstRow(document: ProjectDocument, language: Language = 'en', delimiter = ',') {
  const text = renderSeasonCsv(createLocalizer(language), [document]);
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter }).data[0];
}

test('the file starts with a byte-order mark', () => {
  expect(renderSeasonCsv(createLocalizer('fr'), [buildDocument()])).toMatch(/^\uFEFFParcelle;/);
});

test.each([
  ['en', ',', { 'Area (ha)': '24.5', 'Hybrid against line (€/ha)': '-70' }],
  ['fr', ';', { 'Surface (ha)': '24,5', 'Besoin en grains': '31850000' }],
  ['de', ';', { 'Fläche (ha)': '24,5', 'Saatmenge (kg/ha)': '62,4' }],
] as const)('%s uses "%s" and its own decimal mark', (language, delimiter, expectedCells) => {
  expect(parseFirstRow(buildCompleteDocument({ areaHa: 24.5 }), language, delimiter)).toMatchObject(
    expectedCells,
  );
});

test.each(['=1+1', '+33', '-A1', '@SUM(A1)', '3/4', '007', '1e5'])(
  'the name %s stays text',
  (name) => {
    expect(parseFirstRow(buildDocument({ name }))?.Plot).toBe(`'${name}`);
  },
);

test.each(['Mill, "lower" field', '12 Acres', 'Dee'])('the name %s is unchanged', (name) => {
  expect(parseFirstRow(buildDocument({ name }))?.Plot).toBe(name);
});

test('stale results are left empty and named', () => {
  expect(parseFirstRow(editProject(buildCompleteDocument(), { areaHa: 14 }))).toMatchObject({
    Units: '',
    'Hybrid against line (€)': '',
    'Out of date': 'Order, Profitability',
  });
});
