import Papa from 'papaparse';

import { getVarietyName } from '@/domain/catalog';
import { roundDecimal } from '@/domain/decimal';
import type { ProjectDocument } from '@/domain/project';
import { STEPS } from '@/domain/records';
import { findSeasonBalance } from '@/domain/seasonSummary';
import { findCurrentRecord, getStepStatus, isStale } from '@/domain/staleness';
import type { Localizer } from '@/i18n/localizer';
import type { Unit } from '@/i18n/numberFormatter';

import { getPlantsM2Options } from './resultText';

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate as a formula, or convert to a number or a date.
const CONVERTIBLE_TEXT = /^[=+\-@\t\r]|^[\d\s.,:/%eE-]*\d[\s%]*$/;

type Cell = string | number | null | undefined;

function listCells(
  localizer: Localizer,
  document: ProjectDocument,
): [header: string, cell: Cell][] {
  const { t, translate } = localizer;
  const { project } = document;
  const order = findCurrentRecord(document, 'order');
  const sowing = findCurrentRecord(document, 'sowing');
  const check = findCurrentRecord(document, 'emergence');
  const seasonBalance = findSeasonBalance(document);
  const isBalanceStale = seasonBalance !== undefined && isStale(document, seasonBalance);
  const balance = isBalanceStale ? undefined : seasonBalance;
  const staleSteps = STEPS.filter((step) =>
    step === 'profit' ? isBalanceStale : getStepStatus(document, step) === 'stale',
  );
  const addUnit = (label: string, unit: Unit): string => `${label} (${t(`units.${unit}`)})`;

  return [
    [t('project.plot'), escapeText(project.name)],
    [t('fields.harvestYear'), project.harvestYear],
    [t('fields.region'), escapeText(project.referenceSnapshot.regionName)],
    [t('fields.variety'), escapeText(translate(getVarietyName(project.referenceSnapshot)))],
    [addUnit(t('fields.area'), 'hectares'), project.areaHa],
    [addUnit(t('fields.density'), 'seedsM2'), order?.targetSeedsM2],
    [t('order.seedsNeeded'), order?.seedsNeeded],
    [addUnit(t('fields.unitSize'), 'seeds'), order?.seedsPerUnit],
    [t('season.units'), order?.unitsToOrder],
    [addUnit(t('fields.unitPrice'), 'euros'), order?.unitPrice],
    [addUnit(t('order.totalCost'), 'euros'), order?.totalCost],
    [t('fields.sowingDate'), sowing?.sowingDate],
    [addUnit(t('sowing.seedRate'), 'kilogramsHa'), sowing?.targetKgHa],
    [
      addUnit(t('emergence.stand'), 'plantsM2'),
      check &&
        roundDecimal(
          check.plantsM2,
          getPlantsM2Options(check.plantsM2, check.inputSnapshot.standard).decimals,
        ),
    ],
    [t('emergence.verdict'), check && t(`emergence.verdicts.${check.verdict}`)],
    [t('steps.profit'), balance && t(`profit.modes.${balance.mode}`)],
    [addUnit(t('season.profitTitle'), 'eurosHa'), balance && roundDecimal(balance.diffHa, 2)],
    [addUnit(t('season.profitTitle'), 'euros'), balance && roundDecimal(balance.diffFarm, 2)],
    [t('status.stale'), staleSteps.map((step) => t(`steps.${step}`)).join(', ')],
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
  const rows = documents.map((document) => listCells(localizer, document));
  const table = {
    fields: rows[0]?.map(([header]) => header) ?? [],
    data: rows.map((row) =>
      row.map(([, cell]) => (typeof cell === 'string' ? cell : numbers.formatInput(cell))),
    ),
  };
  const delimiter = numbers.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter });
}
