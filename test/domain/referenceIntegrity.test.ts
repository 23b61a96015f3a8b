import { isReferenceConsistent } from '@/domain/referenceIntegrity';
import { BUNDLED_PAYLOAD } from '@/store/stores';

const { regions, varieties, standards } = BUNDLED_PAYLOAD;
const [first, ...others] = standards as [(typeof standards)[0], ...typeof standards];

test('the bundled payload is consistent', () => {
  expect(isReferenceConsistent(BUNDLED_PAYLOAD)).toBe(true);
});

test.each([
  ['a duplicate region', { regions: [...regions, regions[0]!] }],
  ['a duplicate variety', { varieties: [...varieties, varieties[0]!] }],
  ['an unknown region', { regions: regions.slice(1) }],
  ['an unknown variety', { varieties: varieties.slice(1) }],
  ['a missing band', { standards: others }],
  ['a duplicate band', { standards: [...standards, first] }],
  ['a minimum above the maximum', { standards: [{ ...first, minPlantsM2: 999 }, ...others] }],
  ['overlapping windows', { standards: [{ ...first, windowEnd: '12-31' }, ...others] }],
])('%s is inconsistent', (_name, changes) => {
  expect(isReferenceConsistent({ ...BUNDLED_PAYLOAD, ...changes })).toBe(false);
});
