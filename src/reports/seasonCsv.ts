import Papa from 'papaparse';

import { getVarietyName } from '@/domain/catalog';
import { roundDecimal, roundToCent } from '@/domain/decimal';
import type { Project, ProjectDocument } from '@/domain/project';
import {
  STEPS,
  type EmergenceCheck,
  type OrderPlan,
  type ProfitBalance,
  type SowingSetup,
  type Step,
} from '@/domain/records';
import { findSeasonBalance } from '@/domain/seasonSummary';
import { findCurrentRecord, getStepStatus, isStale } from '@/domain/staleness';
import type { Localizer } from '@/i18n/localizer';
import type { Unit } from '@/i18n/numberFormatter';

import { getPlantsM2Options } from './resultText';

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate as a formula, or convert to a number or a date.
const CONVERTIBLE_TEXT = /^[=+\-@\t\r]|^[\d\s.,:/%eE-]*\d[\s%]*$/;

type Cell = string | number | undefined;

/** A project with its current results. A stale result is `undefined`. */
type ProjectResults = {
  project: Project;
  order?: OrderPlan;
  sowing?: SowingSetup;
  check?: EmergenceCheck;
  balance?: ProfitBalance;
  staleSteps: Step[];
};

type Column = [header: string, getCell: (results: ProjectResults) => Cell];

function collectResults(document: ProjectDocument): ProjectResults {
  const balance = findSeasonBalance(document);
  const isBalanceStale = balance !== undefined && isStale(document, balance);
  return {
    project: document.project,
    order: findCurrentRecord(document, 'order'),
    sowing: findCurrentRecord(document, 'sowing'),
    check: findCurrentRecord(document, 'emergence'),
    balance: isBalanceStale ? undefined : balance,
    staleSteps: STEPS.filter((step) =>
      step === 'profit' ? isBalanceStale : getStepStatus(document, step) === 'stale',
    ),
  };
}

function roundPlantsM2({ plantsM2, inputSnapshot }: EmergenceCheck): number {
  return roundDecimal(plantsM2, getPlantsM2Options(plantsM2, inputSnapshot.standard).decimals);
}

function listColumns({ t, translate }: Localizer): Column[] {
  const addUnit = (label: string, unit: Unit): string => `${label} (${t(`units.${unit}`)})`;
  return [
    [t('project.plot'), ({ project }) => escapeText(project.name)],
    [t('fields.harvestYear'), ({ project }) => project.harvestYear],
    [t('fields.region'), ({ project }) => escapeText(project.referenceSnapshot.regionName)],
    [
      t('fields.variety'),
      ({ project }) => escapeText(translate(getVarietyName(project.referenceSnapshot))),
    ],
    [addUnit(t('fields.area'), 'hectares'), ({ project }) => project.areaHa],
    [addUnit(t('fields.density'), 'seedsM2'), ({ order }) => order?.targetSeedsM2],
    [t('order.seedsNeeded'), ({ order }) => order?.seedsNeeded],
    [addUnit(t('fields.unitSize'), 'seeds'), ({ order }) => order?.seedsPerUnit],
    [t('season.units'), ({ order }) => order?.unitsToOrder],
    [addUnit(t('fields.unitPrice'), 'euros'), ({ order }) => order?.unitPrice],
    [addUnit(t('order.totalCost'), 'euros'), ({ order }) => order?.totalCost],
    [t('fields.sowingDate'), ({ sowing }) => sowing?.sowingDate],
    [addUnit(t('sowing.seedRate'), 'kilogramsHa'), ({ sowing }) => sowing?.targetKgHa],
    [addUnit(t('emergence.stand'), 'plantsM2'), ({ check }) => check && roundPlantsM2(check)],
    [t('emergence.verdict'), ({ check }) => check && t(`emergence.verdicts.${check.verdict}`)],
    [t('steps.profit'), ({ balance }) => balance && t(`profit.modes.${balance.mode}`)],
    [
      addUnit(t('season.profitTitle'), 'eurosHa'),
      ({ balance }) => balance && roundToCent(balance.diffHa),
    ],
    [
      addUnit(t('season.profitTitle'), 'euros'),
      ({ balance }) => balance && roundToCent(balance.diffFarm),
    ],
    [
      t('status.stale'),
      ({ staleSteps }) => staleSteps.map((step) => t(`steps.${step}`)).join(', '),
    ],
  ];
}

function escapeText(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** One row a project. A stale result is left empty, and the last column names its step. */
export function renderSeasonCsv(
  localizer: Localizer,
  documents: readonly ProjectDocument[],
): string {
  const { numbers } = localizer;
  const columns = listColumns(localizer);
  const formatCell = (cell: Cell): string =>
    typeof cell === 'string' ? cell : numbers.formatInput(cell);
  const table = {
    fields: columns.map(([header]) => header),
    data: documents
      .map(collectResults)
      .map((results) => columns.map(([, getCell]) => formatCell(getCell(results)))),
  };
  const delimiter = numbers.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter });
}
