// The values that each calculator opens with: the latest record's inputs, except for pre-filled
// values whose source has changed.
import type { Variety } from '@/api/types.gen';

import type { CalendarDate } from './calendarDate';
import { listStandards, listVarieties, type Catalog } from './catalog';
import type { PlantCount } from './emergence';
import { calculateSeedCostPerHa } from './order';
import type { Preferences } from './preferences';
import type { CropInput, ProfitMode } from './profit';
import {
  findLatestBalance,
  findLatestRecord,
  type ProjectDocument,
  type ReferenceSnapshot,
} from './project';
import type { OrderInputs, OrderPlan, SowingSetup, StandardFigures, StepRecord } from './records';
import { getSeasonDate, isInSeason } from './season';
import { findStandardByDate, getStandardByBand, type Band } from './sowingBand';
import {
  findCurrentRecord,
  findOrderCostPerHa,
  getOrderBand,
  hasOrderCostChanged,
  isStale,
} from './staleness';

export type InitialInputContext = {
  document: ProjectDocument;
  reference: ReferenceSnapshot;
  catalog: Catalog;
  preferences: Preferences;
  today: CalendarDate;
};

function hasSameRegion({ project }: ProjectDocument, record: StepRecord): boolean {
  return record.inputSnapshot.regionId === project.regionId;
}

function hasSameVariety({ project }: ProjectDocument, record: StepRecord): boolean {
  return record.inputSnapshot.varietyId === project.varietyId;
}

function isDensityReusable(
  document: ProjectDocument,
  record: OrderPlan | SowingSetup,
  standard: StandardFigures,
): boolean {
  if (!isStale(document, record)) return true;
  return (
    hasSameRegion(document, record) &&
    hasSameVariety(document, record) &&
    record.inputSnapshot.standard.targetSeedsM2 === standard.targetSeedsM2
  );
}

export function getInitialOrderInputs(context: InitialInputContext): OrderInputs {
  const { document, reference, preferences } = context;
  const { variety, standards } = reference;
  const latest = findLatestRecord(document, 'order');
  const band = latest?.band ?? 'optimal';
  const standard = getStandardByBand(band, standards);
  const densitySource = latest && isDensityReusable(document, latest, standard) ? latest : standard;
  const quote =
    latest && hasSameVariety(document, latest) ? latest : preferences.quoteByVarietyId[variety.id];

  return {
    band,
    targetSeedsM2: densitySource.targetSeedsM2,
    marginPct: latest?.marginPct ?? 0,
    seedsPerUnit: quote?.seedsPerUnit ?? variety.seedsPerUnit,
    unitPrice: quote?.unitPrice ?? variety.defaultUnitPrice,
  };
}

/** The current order's density in the order's band, else that of `standard`. */
export function getSowingDensity(document: ProjectDocument, standard: StandardFigures): number {
  const order = findCurrentRecord(document, 'order');
  return order?.band === standard.band ? order.targetSeedsM2 : standard.targetSeedsM2;
}

function getInitialSowingDate({ document, reference, today }: InitialInputContext): CalendarDate {
  const { harvestYear } = document.project;
  const { isOutsideWindow } = findStandardByDate(today, reference.standards);
  if (isInSeason(today, harvestYear) && !isOutsideWindow) return today;

  const standard = getStandardByBand(getOrderBand(document), reference.standards);
  return getSeasonDate(standard.windowStart, harvestYear);
}

export type InitialSowingInputs = Pick<
  SowingSetup,
  'sowingDate' | 'targetSeedsM2' | 'tgwG' | 'measuredGrams' | 'currentSetting'
> &
  Pick<Preferences, 'drill'>;

export function getInitialSowingInputs(context: InitialInputContext): InitialSowingInputs {
  const { document, reference, preferences } = context;
  const latest = findLatestRecord(document, 'sowing');
  const sowingDate = latest?.sowingDate ?? getInitialSowingDate(context);
  const { standard } = findStandardByDate(sowingDate, reference.standards);

  return {
    sowingDate,
    targetSeedsM2:
      latest && isDensityReusable(document, latest, standard)
        ? latest.targetSeedsM2
        : getSowingDensity(document, standard),
    tgwG: latest && hasSameVariety(document, latest) ? latest.tgwG : reference.variety.defaultTgw,
    drill: latest ?? preferences.drill,
    measuredGrams: latest?.measuredGrams ?? null,
    currentSetting: latest?.currentSetting ?? null,
  };
}

export type InitialEmergenceInputs = {
  countDate: CalendarDate;
  band: Band;
  counts: PlantCount[];
  rowSpacingCm: number | null;
};

export function getInitialEmergenceInputs(context: InitialInputContext): InitialEmergenceInputs {
  const { document, today } = context;
  const latest = findLatestRecord(document, 'emergence');
  return {
    countDate: latest?.countDate ?? today,
    band: findCurrentRecord(document, 'sowing')?.band ?? latest?.band ?? getOrderBand(document),
    counts: latest?.counts ?? [],
    rowSpacingCm: document.project.rowSpacingCm,
  };
}

export function getLineSeedCost(catalog: Catalog, regionId: string, variety: Variety): number {
  const standard = getStandardByBand('optimal', listStandards(catalog, regionId, variety.id));
  return calculateSeedCostPerHa({
    targetSeedsM2: standard.targetSeedsM2,
    seedsPerUnit: variety.seedsPerUnit,
    unitPrice: variety.defaultUnitPrice,
  });
}

export type InitialProfitInputs = {
  hybrid: Partial<CropInput>;
  line: Partial<CropInput>;
  lineVarietyId: string | null;
};

export function getInitialProfitInputs(
  { document, catalog }: InitialInputContext,
  mode: ProfitMode,
): InitialProfitInputs {
  const { regionId } = document.project;
  const latest = findLatestBalance(document, mode) ?? findLatestBalance(document, 'forecast');
  const lineVarieties = listVarieties(catalog, regionId, 'line');
  const lineVariety =
    lineVarieties.find(({ id }) => id === latest?.lineVarietyId) ?? lineVarieties[0];

  const isHybridCostReusable =
    latest && hasSameVariety(document, latest) && !hasOrderCostChanged(document, latest);
  const hybridSeedCost = isHybridCostReusable
    ? latest.hybrid.seedCost
    : (findOrderCostPerHa(document) ?? undefined);
  const hybrid = { ...latest?.hybrid, seedCost: hybridSeedCost };

  if (latest && hasSameRegion(document, latest)) {
    return { hybrid, line: latest.line, lineVarietyId: latest.lineVarietyId };
  }
  const lineSeedCost = lineVariety && getLineSeedCost(catalog, regionId, lineVariety);
  return {
    hybrid,
    line: { ...latest?.line, seedCost: lineSeedCost },
    lineVarietyId: lineVariety?.id ?? null,
  };
}
