import { createCatalog, createReferenceSnapshot } from '@/domain/catalog';
import type { CropInput } from '@/domain/profit';
import { appendRecord, type Project, type ProjectDocument } from '@/domain/project';
import {
  createEmergenceCheck,
  createOrderPlan,
  createProfitBalance,
  createSowingSetup,
  type RecordContext,
  type SowingInputs,
} from '@/domain/recordFactories';
import type { EmergenceInputs, OrderInputs, ProfitInputs, StepRecord } from '@/domain/records';
import { BUNDLED_PAYLOAD } from '@/store/stores';

export type RecordFactory = (context: RecordContext) => StepRecord;

export const CATALOG = createCatalog(BUNDLED_PAYLOAD);

export const HYBRID: CropInput = {
  grainT: 9,
  grainPrice: 200,
  strawT: 0,
  strawPrice: 0,
  seedCost: 250,
  otherCost: 0,
};
export const LINE: CropInput = { ...HYBRID, grainT: 8.5, seedCost: 80 };

let sequenceNumber = 0;

function createTimestamp() {
  sequenceNumber += 1;
  return new Date(Date.parse('2026-09-02T08:00:00Z') + sequenceNumber).toISOString();
}

export function buildOrder(inputs: Partial<OrderInputs> = {}): RecordFactory {
  return (context) =>
    createOrderPlan(
      {
        band: 'optimal',
        targetSeedsM2: 130,
        marginPct: 0,
        seedsPerUnit: 500_000,
        unitPrice: 60,
        ...inputs,
      },
      context,
    );
}

export function buildSowing(inputs: Partial<SowingInputs> = {}): RecordFactory {
  return (context) =>
    createSowingSetup(
      {
        sowingDate: '2026-10-14',
        targetSeedsM2: 130,
        tgwG: 48,
        widthM: 4,
        test: { method: 'distance', distanceM: 100 },
        measuredGrams: null,
        currentSetting: null,
        ...inputs,
      },
      context,
    );
}

export function buildCheck(inputs: Partial<EmergenceInputs> = {}): RecordFactory {
  const counts = [{ plants: 14, rowLengthM: 1 }];
  return (context) =>
    createEmergenceCheck(
      { countDate: '2026-11-04', band: 'optimal', counts, rowSpacingCm: 12.5, ...inputs },
      context,
    );
}

export function buildBalance(inputs: Partial<ProfitInputs> = {}): RecordFactory {
  const lineVariety = { lineVarietyId: 'chevignon', lineVarietyName: { en: 'Chevignon' } };
  return (context) =>
    createProfitBalance(
      { mode: 'forecast', hybrid: HYBRID, line: LINE, ...lineVariety, ...inputs },
      context,
    );
}

export function addRecords(
  document: ProjectDocument,
  ...factories: RecordFactory[]
): ProjectDocument {
  return factories.reduce((current, createRecord) => {
    const savedAt = createTimestamp();
    const reference = current.project.referenceSnapshot;
    return appendRecord(
      current,
      createRecord({ document: current, reference, id: `record-${sequenceNumber}`, savedAt }),
    );
  }, document);
}

/** 10 ha of SU Hyreal in Hauts-de-France: 2–8 Oct at 115, 9–23 Oct at 130, 24 Oct–6 Nov at 150. */
export function buildDocument(
  overrides: Partial<Project> = {},
  ...factories: RecordFactory[]
): ProjectDocument {
  const createdAt = createTimestamp();
  const project = {
    id: `project-${sequenceNumber}`,
    name: 'Long Meadow',
    areaHa: 10,
    rowSpacingCm: 12.5,
    harvestYear: 2027,
    regionId: 'FR-HDF',
    regionSource: 'manual' as const,
    varietyId: 'su-hyreal',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
  const referenceSnapshot = createReferenceSnapshot(CATALOG, project)!;
  return addRecords({ project: { referenceSnapshot, ...project }, records: [] }, ...factories);
}

export function buildCompleteDocument(overrides: Partial<Project> = {}): ProjectDocument {
  return buildDocument(overrides, buildOrder(), buildSowing(), buildCheck(), buildBalance());
}

export function editProject(document: ProjectDocument, changes: Partial<Project>): ProjectDocument {
  const project = { ...document.project, ...changes };
  const referenceSnapshot = createReferenceSnapshot(CATALOG, project) ?? project.referenceSnapshot;
  return { ...document, project: { ...project, referenceSnapshot } };
}

export function buildWithdrawnDocument(): ProjectDocument {
  const { referenceSnapshot } = buildDocument().project;
  const variety = { ...referenceSnapshot.variety, id: 'hystar', name: 'Hystar' };
  return buildDocument({
    varietyId: 'hystar',
    referenceSnapshot: { ...referenceSnapshot, variety },
  });
}
