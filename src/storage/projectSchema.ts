// These schemas describe what released versions have stored. They do not reuse the API schemas or
// the input limits, because a change to either must not make an existing project unreadable.
import * as z from 'zod';

import { hasDuplicates } from '@/domain/collections';
import { VERDICTS } from '@/domain/emergence';
import { PROFIT_MODES } from '@/domain/profit';
import type { ProjectDocument } from '@/domain/project';
import { hasEveryBandOnce } from '@/domain/referenceIntegrity';
import { BANDS } from '@/domain/sowingBand';

const id = z.string().min(1);
const positive = z.number().positive();
const nonNegative = z.number().nonnegative();
const timestamp = z.iso.datetime();
const band = z.enum(BANDS);
const monthDay = z
  .string()
  .regex(/^((0[1-9]|1[0-2])-(0[1-9]|[12]\d)|(0[13-9]|1[0-2])-30|(0[13578]|1[02])-31)$/);

const localizedText = z.object({
  en: z.string(),
  fr: z.string().optional(),
  de: z.string().optional(),
});

const standardFigures = z.object({
  band,
  windowStart: monthDay,
  windowEnd: monthDay,
  targetSeedsM2: positive,
  minPlantsM2: nonNegative,
  maxPlantsM2: nonNegative,
});

const referenceSnapshot = z.object({
  version: z.int(),
  regionName: z.string(),
  variety: z.object({
    id,
    name: z.string(),
    type: z.enum(['hybrid', 'line']),
    seedsPerUnit: positive,
    defaultUnitPrice: nonNegative,
    defaultTgw: positive,
  }),
  standards: z
    .array(
      standardFigures.extend({
        regionId: id,
        varietyId: id,
        adviceLow: z.string(),
        adviceOk: z.string(),
        adviceHigh: z.string(),
      }),
    )
    .refine(hasEveryBandOnce),
  translations: z.record(z.string(), z.record(z.string(), z.string())),
});

const project = z.object({
  id,
  name: z.string().min(1),
  areaHa: positive,
  rowSpacingCm: positive.nullable(),
  harvestYear: z.int().min(1001).max(9999),
  regionId: id,
  regionSource: z.enum(['gps', 'manual']),
  varietyId: id,
  referenceSnapshot,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const recordBase = z.object({
  id,
  projectId: id,
  savedAt: timestamp,
  inputSnapshot: z.object({
    regionId: id,
    regionName: z.string(),
    varietyId: id,
    varietyName: localizedText,
    areaHa: positive,
    rowSpacingCm: positive.nullable(),
    standard: standardFigures,
    referenceVersion: z.int(),
  }),
});

const orderPlan = recordBase.extend({
  step: z.literal('order'),
  band,
  targetSeedsM2: positive,
  marginPct: nonNegative,
  seedsPerUnit: positive,
  unitPrice: nonNegative,
  seedsNeeded: positive,
  unitsToOrder: positive,
  totalCost: nonNegative,
});

export const drillSchema = z.object({
  widthM: positive,
  testDistanceM: positive,
  testAreaM2: positive.nullable(),
});

const sowingSetup = recordBase.extend({
  step: z.literal('sowing'),
  sowingDate: z.iso.date(),
  band,
  targetSeedsM2: positive,
  tgwG: positive,
  ...drillSchema.shape,
  targetKgHa: positive,
  targetGrams: positive,
  measuredGrams: positive.nullable(),
  deviationPct: z.number().nullable(),
  currentSetting: positive.nullable(),
});

const emergenceCheck = recordBase.extend({
  step: z.literal('emergence'),
  countDate: z.iso.date(),
  band,
  counts: z.array(z.object({ plants: nonNegative, rowLengthM: positive })).min(1),
  rowSpacingCm: positive,
  plantsM2: nonNegative,
  verdict: z.enum(VERDICTS),
  advice: localizedText,
  sownSeedsM2: positive.nullable(),
});

const cropInput = z.object({
  grainT: nonNegative,
  grainPrice: nonNegative,
  strawT: nonNegative,
  strawPrice: nonNegative,
  seedCost: nonNegative,
  otherCost: z.number(),
});

const profitBalance = recordBase.extend({
  step: z.literal('profit'),
  mode: z.enum(PROFIT_MODES),
  hybrid: cropInput,
  line: cropInput,
  lineVarietyId: id.nullable(),
  lineVarietyName: localizedText.nullable(),
  marginHybrid: z.number(),
  marginLine: z.number(),
  diffHa: z.number(),
  diffFarm: z.number(),
  breakEvenT: nonNegative.nullable(),
  orderCostPerHa: nonNegative.nullable(),
});

function hasConsistentIds(document: ProjectDocument): boolean {
  return (
    document.records.every(({ projectId }) => projectId === document.project.id) &&
    !hasDuplicates(document.records.map((record) => record.id))
  );
}

export const projectDocumentSchema: z.ZodType<ProjectDocument> = z
  .object({
    project,
    records: z.array(
      z.discriminatedUnion('step', [orderPlan, sowingSetup, emergenceCheck, profitBalance]),
    ),
  })
  .refine(hasConsistentIds);
