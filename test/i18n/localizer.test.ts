import { selectLanguage } from '@/domain/language';
import de from '@/i18n/locales/de.json';
import en from '@/i18n/locales/en.json';
import fr from '@/i18n/locales/fr.json';
import { createLocalizer } from '@/i18n/localizer';

const WINDOW = { band: 'late', windowStart: '10-24', windowEnd: '11-06' } as const;

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

/** Maps each key to its placeholders. A singular may spell out its `count`. */
function listPlaceholders(messages: object, prefix = ''): [string, string[]][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    // Only French has this plural category.
    if (key.endsWith('_many')) return [];
    const placeholders = value.match(/{{\w+}}/g) ?? [];
    return [
      [
        prefix + key,
        placeholders.filter((name) => name !== '{{count}}' || !key.endsWith('_one')).sort(),
      ],
    ];
  });
}

test.each([
  ['fr', fr],
  ['de', de],
])('%s has the keys and placeholders of English', (_language, messages) => {
  expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', '−€1,234.50', '9.2 t/ha', '14 Oct 2026', '24 Oct – 6 Nov'],
  ['fr', '−1 234,50 €', '9,2 t/ha (92 q/ha)', '14 oct. 2026', '24 oct. – 6 nov.'],
  ['de', '−1.234,50 €', '9,2 t/ha (92 dt/ha)', '14. Okt. 2026', '24. Okt. – 6. Nov.'],
] as const)('%s formats euros, yields, dates and windows', (language, ...expectedTexts) => {
  const { numbers, dates } = createLocalizer(language);

  const texts = [
    numbers.formatEuros(-1234.5),
    numbers.formatYield(9.2),
    dates.formatDate('2026-10-14'),
    dates.formatWindow(WINDOW),
  ];

  expect(texts.map(normalizeSpaces)).toEqual(expectedTexts);
});

test('a value that rounds to 0 has no minus sign', () => {
  expect(createLocalizer('en').numbers.formatNumber(-0.2, { decimals: 0 })).toBe('0');
});

test.each([
  [0, 'dose'],
  [1, 'dose'],
  [2, 'doses'],
  [1_000_000, 'doses'],
])('French writes %d %s', (count, expectedWord) => {
  expect(createLocalizer('fr').t('order.unitCount', { count, amount: 'n' })).toBe(
    `n ${expectedWord}`,
  );
});

test('plurals work on an engine without Intl.PluralRules, such as Hermes', () => {
  const replacement = jest.replaceProperty(global, 'Intl', {
    NumberFormat: Intl.NumberFormat,
  } as typeof Intl);

  jest.isolateModules(() => {
    const { t } = jest.requireActual('@/i18n/localizer').createLocalizer('fr');
    expect(t('restore.projectCount', { count: 0 })).toBe('0 projet');
  });

  replacement.restore();
});

test('a user’s text that looks like i18next syntax stays text', () => {
  const name = '{{name}} $t(common.save)';

  expect(createLocalizer('en').t('project.deleteTitle', { name })).toBe(`Delete “${name}”?`);
});

test.each([
  [['nl', 'de', 'fr'], 'de'],
  [['es'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
