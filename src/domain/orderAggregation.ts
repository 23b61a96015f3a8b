import { groupBy } from './collections';
import { sumDecimals } from './decimal';
import { calculateTotalCost, calculateUnitsToOrder } from './order';

type OrderLine = {
  varietyId: string;
  seedsNeeded: number;
  seedsPerUnit: number;
  unitPrice: number;
};

export type AggregatedOrder = OrderLine & { unitsToOrder: number; totalCost: number };

/** Groups orders that a merchant can deliver as one: same variety, unit size and price. */
export function groupOrders<Order extends OrderLine>(
  orders: readonly Order[],
): [Order, ...Order[]][] {
  const groups = groupBy(
    orders,
    (order) => `${order.seedsPerUnit}:${order.unitPrice}:${order.varietyId}`,
  );
  return [...groups.values()];
}

/** Sums the seeds of one group before rounding up to units. */
export function sumOrderGroup(group: readonly [OrderLine, ...OrderLine[]]): AggregatedOrder {
  const { varietyId, seedsPerUnit, unitPrice } = group[0];
  const seedsNeeded = sumDecimals(group.map((order) => order.seedsNeeded));
  const unitsToOrder = calculateUnitsToOrder(seedsNeeded, seedsPerUnit);
  const totalCost = calculateTotalCost(unitsToOrder, unitPrice);
  return { varietyId, seedsNeeded, seedsPerUnit, unitPrice, unitsToOrder, totalCost };
}

export function aggregateOrders(orders: readonly OrderLine[]): AggregatedOrder[] {
  return groupOrders(orders).map(sumOrderGroup);
}
