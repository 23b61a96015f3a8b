import { createCatalog, createReferenceSnapshot } from '@/domain/catalog';
import type { CropInput, ProfitMode } from '@/domain/profit';
import { appendRecord, type ProjectDocument, type ProjectSettings } from '@/domain/project';
import {
  createEmergenceCheck,
  createOrderPlan,
  createProfitBalance,
  createSowingSetup,
  type RecordContext,
} from '@/domain/recordFactories';
import type { StepRecord } from '@/domain/records';
import { findOrderCostPerHa } from '@/domain/staleness';
import { PROJECT_KEY_PREFIX } from '@/storage/keys';
import { serializeValue } from '@/storage/storedValue';
import { BUNDLED_PAYLOAD } from '@/store/stores';

type RecordFactory = (context: RecordContext) => StepRecord;

const CATALOG = createCatalog(BUNDLED_PAYLOAD);
const START_TIME = Date.parse('2026-09-02T08:00:00Z');
const DAY_MS = 86_400_000;

function createOrderFactory(marginPct: number): RecordFactory {
  const inputs = {
    band: 'optimal',
    targetSeedsM2: 130,
    seedsPerUnit: 500_000,
    unitPrice: 60,
  } as const;
  return (context) => createOrderPlan({ ...inputs, marginPct }, context);
}

function createSowingFactory(measuredGrams: number): RecordFactory {
  return (context) =>
    createSowingSetup(
      {
        sowingDate: '2026-10-14',
        targetSeedsM2: 130,
        tgwG: 48,
        widthM: 4,
        test: { method: 'distance', distanceM: 100 },
        measuredGrams,
        currentSetting: 42,
      },
      context,
    );
}

function createEmergenceFactory(plantCounts: readonly number[]): RecordFactory {
  const counts = plantCounts.map((plants) => ({ plants, rowLengthM: 1 }));
  return (context) =>
    createEmergenceCheck(
      { countDate: '2026-11-04', band: 'optimal', counts, rowSpacingCm: 12.5 },
      context,
    );
}

function createProfitFactory(
  mode: ProfitMode,
  hybridYield: number,
  lineYield: number,
): RecordFactory {
  const crop: CropInput = {
    grainT: lineYield,
    grainPrice: 190,
    strawT: 4,
    strawPrice: 20,
    seedCost: 86.4,
    otherCost: 0,
  };
  return (context) =>
    createProfitBalance(
      {
        mode,
        hybrid: {
          ...crop,
          grainT: hybridYield,
          strawT: 4.5,
          seedCost: findOrderCostPerHa(context.document) ?? 156,
        },
        line: crop,
        lineVarietyId: 'chevignon',
        lineVarietyName: { en: 'Chevignon' },
      },
      context,
    );
}

function createDocument(
  index: number,
  overrides: Partial<ProjectSettings>,
  recordFactories: readonly RecordFactory[],
): ProjectDocument {
  const settings: ProjectSettings = {
    name: `Plot ${index + 1}`,
    areaHa: 10,
    rowSpacingCm: 12.5,
    harvestYear: 2027,
    regionId: 'FR-HDF',
    regionSource: 'manual',
    varietyId: 'su-hyreal',
    ...overrides,
  };
  const reference = createReferenceSnapshot(CATALOG, settings);
  if (reference === null) throw new Error(`The bundled data lacks varietyId=${settings.varietyId}`);

  const id = `sample-${index}`;
  const createdAt = new Date(START_TIME + index).toISOString();
  const project = {
    ...settings,
    id,
    referenceSnapshot: reference,
    createdAt,
    updatedAt: createdAt,
  };
  return recordFactories.reduce<ProjectDocument>(
    (document, createRecord, recordIndex) => {
      const savedAt = new Date(START_TIME + recordIndex * DAY_MS).toISOString();
      return appendRecord(
        document,
        createRecord({ document, reference, id: `${id}-${recordIndex}`, savedAt }),
      );
    },
    { project, records: [] },
  );
}

/** A farm with a project in each state: complete, ordered, stale, withdrawn and empty. */
export function createSampleFarm(): ProjectDocument[] {
  const stale = createDocument(
    2,
    { name: 'North Slope', regionId: 'FR-NOR', varietyId: 'hyligo' },
    [createOrderFactory(0)],
  );
  const withdrawn = createDocument(4, { name: 'Old Orchard', areaHa: 8.2, harvestYear: 2026 }, []);
  const { referenceSnapshot } = withdrawn.project;
  const variety = { ...referenceSnapshot.variety, id: 'hystar', name: 'Hystar' };

  return [
    createDocument(0, { name: 'Long Meadow', areaHa: 24.5, regionSource: 'gps' }, [
      createOrderFactory(0),
      createOrderFactory(3),
      createSowingFactory(2660),
      createEmergenceFactory([14, 15, 13]),
      createProfitFactory('harvest', 8.9, 8.7),
      createProfitFactory('forecast', 9.2, 8.6),
    ]),
    createDocument(1, { name: 'Mill Field', areaHa: 35.2 }, [createOrderFactory(5)]),
    { ...stale, project: { ...stale.project, areaHa: 14 } },
    createDocument(
      3,
      { name: 'Church Piece', areaHa: 6.75, rowSpacingCm: null, varietyId: 'hyligo' },
      [],
    ),
    {
      ...withdrawn,
      project: {
        ...withdrawn.project,
        varietyId: variety.id,
        referenceSnapshot: { ...referenceSnapshot, variety },
      },
    },
  ];
}

/** Projects of varying area whose records cycle through the four steps. */
export function createLargeFarm(
  projectCount: number,
  recordCount: number,
  countsPerCheck = 8,
): ProjectDocument[] {
  const stepFactories = [
    createOrderFactory(3),
    createSowingFactory(2500),
    createEmergenceFactory(Array.from({ length: countsPerCheck }, (_, index) => 12 + (index % 5))),
    createProfitFactory('forecast', 9.2, 8.6),
  ];
  const recordFactories = Array.from({ length: recordCount }, () => stepFactories)
    .flat()
    .slice(0, recordCount);

  return Array.from({ length: projectCount }, (_, index) =>
    createDocument(
      index,
      {
        areaHa: (20 + ((index * 37) % 400)) / 10,
        varietyId: index % 2 === 0 ? 'su-hyreal' : 'hyligo',
      },
      recordFactories,
    ),
  );
}

export function createStoredValues(documents: readonly ProjectDocument[]): Map<string, string> {
  return new Map(
    documents.map((document) => [
      PROJECT_KEY_PREFIX + document.project.id,
      serializeValue(document),
    ]),
  );
}
