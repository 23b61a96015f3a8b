import { sumDecimals } from './decimal';
import {
  aggregateOrders,
  groupOrders,
  sumOrderGroup,
  type AggregatedOrder,
} from './orderAggregation';
import {
  findLatestBalance,
  findLatestRecord,
  sortDocuments,
  type Project,
  type ProjectDocument,
} from './project';
import type { OrderPlan, ProfitBalance } from './records';
import { findCurrentRecord, isStale } from './staleness';

type ProjectOrder = OrderPlan & { varietyId: string; project: Project };

export type SeasonOrderGroup = AggregatedOrder & {
  orders: [ProjectOrder, ...ProjectOrder[]];
  /** How many more units the projects would need if each ordered on its own. */
  unitsSaved: number;
};

export type SeasonOrder = {
  groups: SeasonOrderGroup[];
  excludedProjects: { project: Project; reason: 'missing' | 'stale' }[];
  unitsToOrder: number;
  totalCost: number;
  areaHa: number;
};

type ProjectBalance = { project: Project; balance: ProfitBalance };

export type SeasonProfit = {
  balances: ProjectBalance[];
  staleBalances: ProjectBalance[];
  diffFarm: number;
  areaHa: number;
};

/** Newest first. */
export function listHarvestYears(documents: readonly ProjectDocument[]): number[] {
  const years = new Set(documents.map(({ project }) => project.harvestYear));
  return [...years].sort((left, right) => right - left);
}

export function listSeasonDocuments(
  documents: readonly ProjectDocument[],
  harvestYear: number,
): ProjectDocument[] {
  return sortDocuments(documents.filter(({ project }) => project.harvestYear === harvestYear));
}

export function sumAreaHa(items: readonly { project: Project }[]): number {
  return sumDecimals(items.map(({ project }) => project.areaHa));
}

function sumUnits(orders: readonly { unitsToOrder: number }[]): number {
  return orders.reduce((sum, order) => sum + order.unitsToOrder, 0);
}

function listCurrentOrders(documents: readonly ProjectDocument[]): ProjectOrder[] {
  return documents.flatMap((document) => {
    const { project } = document;
    const order = findCurrentRecord(document, 'order');
    return order ? [{ ...order, varietyId: project.varietyId, project }] : [];
  });
}

export function countSeasonUnits(documents: readonly ProjectDocument[]): number {
  return sumUnits(aggregateOrders(listCurrentOrders(documents)));
}

export function summarizeSeasonOrder(documents: readonly ProjectDocument[]): SeasonOrder {
  const currentOrders = listCurrentOrders(documents);
  const groups = groupOrders(currentOrders).map((orders) => {
    const total = sumOrderGroup(orders);
    return { ...total, orders, unitsSaved: sumUnits(orders) - total.unitsToOrder };
  });

  return {
    groups,
    excludedProjects: documents
      .filter((document) => findCurrentRecord(document, 'order') === undefined)
      .map((document) => ({
        project: document.project,
        reason: findLatestRecord(document, 'order') ? 'stale' : 'missing',
      })),
    unitsToOrder: sumUnits(groups),
    totalCost: sumDecimals(groups.map((group) => group.totalCost)),
    areaHa: sumAreaHa(currentOrders),
  };
}

/** The balance that represents a project in its season: the harvest's, else the forecast's. */
export function findSeasonBalance(document: ProjectDocument): ProfitBalance | undefined {
  return findLatestBalance(document, 'harvest') ?? findLatestBalance(document, 'forecast');
}

export function summarizeSeasonProfit(documents: readonly ProjectDocument[]): SeasonProfit {
  const balances: ProjectBalance[] = [];
  const staleBalances: ProjectBalance[] = [];
  for (const document of documents) {
    const balance = findSeasonBalance(document);
    if (balance === undefined) continue;
    const list = isStale(document, balance) ? staleBalances : balances;
    list.push({ project: document.project, balance });
  }

  return {
    balances,
    staleBalances,
    diffFarm: sumDecimals(balances.map(({ balance }) => balance.diffFarm)),
    areaHa: sumAreaHa(balances),
  };
}
