import { calculateCostPerHa } from './order';
import { findLatestRecord, type ProjectDocument } from './project';
import type { ProfitBalance, RecordOf, Step, StepRecord } from './records';
import type { Band } from './sowingBand';

export type StaleReason = 'region' | 'variety' | 'area' | 'rowSpacing' | 'sowingBand' | 'orderCost';

export type StepStatus = 'todo' | 'done' | 'stale';

/** The band of the current order, or optimal without one. */
export function getOrderBand(document: ProjectDocument): Band {
  return findCurrentRecord(document, 'order')?.band ?? 'optimal';
}

export function findOrderCostPerHa(document: ProjectDocument): number | null {
  const order = findCurrentRecord(document, 'order');
  return order ? calculateCostPerHa(order.totalCost, order.inputSnapshot.areaHa) : null;
}

/** True if the current order's cost is neither the one that `balance` saw nor the one it used. */
export function hasOrderCostChanged(document: ProjectDocument, balance: ProfitBalance): boolean {
  const costPerHa = findOrderCostPerHa(document);
  return (
    costPerHa !== null &&
    costPerHa !== balance.orderCostPerHa &&
    costPerHa !== balance.hybrid.seedCost
  );
}

/** Derived by comparison and never stored, so reverting a change makes `record` current again. */
export function getStaleReason(document: ProjectDocument, record: StepRecord): StaleReason | null {
  const { project } = document;
  const { inputSnapshot } = record;
  if (inputSnapshot.regionId !== project.regionId) return 'region';
  if (inputSnapshot.varietyId !== project.varietyId) return 'variety';

  switch (record.step) {
    case 'order':
      return inputSnapshot.areaHa === project.areaHa ? null : 'area';
    case 'sowing':
      return null;
    case 'emergence': {
      if (record.rowSpacingCm !== project.rowSpacingCm) return 'rowSpacing';
      const sowing = findCurrentRecord(document, 'sowing');
      return sowing && sowing.band !== record.band ? 'sowingBand' : null;
    }
    case 'profit':
      if (inputSnapshot.areaHa !== project.areaHa) return 'area';
      return hasOrderCostChanged(document, record) ? 'orderCost' : null;
  }
}

export function isStale(document: ProjectDocument, record: StepRecord): boolean {
  return getStaleReason(document, record) !== null;
}

/** Returns the latest record of `step`, unless it is stale. */
export function findCurrentRecord<S extends Step>(
  document: ProjectDocument,
  step: S,
): RecordOf<S> | undefined {
  const record = findLatestRecord(document, step);
  return record && !isStale(document, record) ? record : undefined;
}

export function getStepStatus(document: ProjectDocument, step: Step): StepStatus {
  const record = findLatestRecord(document, step);
  if (record === undefined) return 'todo';
  return isStale(document, record) ? 'stale' : 'done';
}
