import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { SaveBar } from '@/components/form/SaveBar';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { ResultPanel } from '@/components/ResultPanel';
import { StatRow } from '@/components/StatRow';
import {
  calculateCostPerHa,
  calculateSeedsNeeded,
  calculateTotalCost,
  calculateUnitsToOrder,
} from '@/domain/order';
import type { Project } from '@/domain/project';
import { createOrderPlan } from '@/domain/recordFactories';
import type { OrderInputs, OrderPlan, StandardFigures } from '@/domain/records';
import { useLocalizer } from '@/i18n/context';
import { DASH } from '@/i18n/numberFormatter';
import { describeUnits } from '@/reports/resultText';
import { useProjectStore } from '@/store/context';

import type { OrderForm } from './schema';

function calculatePartialOrder(
  { targetSeedsM2, marginPct, seedsPerUnit, unitPrice }: Partial<OrderInputs>,
  areaHa: number,
): Partial<Pick<OrderPlan, 'seedsNeeded' | 'unitsToOrder' | 'totalCost'>> {
  const seedsNeeded = calculateIfDefined(
    { areaHa, targetSeedsM2, marginPct },
    calculateSeedsNeeded,
  );
  if (seedsNeeded === undefined || seedsPerUnit === undefined) return { seedsNeeded };

  const unitsToOrder = calculateUnitsToOrder(seedsNeeded, seedsPerUnit);
  if (unitPrice === undefined) return { seedsNeeded, unitsToOrder };

  return { seedsNeeded, unitsToOrder, totalCost: calculateTotalCost(unitsToOrder, unitPrice) };
}

type Props = { form: OrderForm; project: Project };

export function OrderResults({
  form,
  project: { areaHa },
  lateStandard,
}: Props & { lateStandard: StandardFigures }): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { values } = useParsedValues(form);
  const { seedsNeeded, unitsToOrder, totalCost } = calculatePartialOrder(values, areaHa);
  const lateDensity = lateStandard.targetSeedsM2;
  const lateUnits = calculatePartialOrder(
    { ...values, targetSeedsM2: lateDensity },
    areaHa,
  ).unitsToOrder;
  const costPerHa = totalCost && calculateCostPerHa(totalCost, areaHa);

  return (
    <ResultPanel>
      <Figure
        caption={t('order.toOrder')}
        value={numbers.formatNumber(unitsToOrder)}
        unit={t('order.unitsOfSeeds', {
          count: unitsToOrder ?? 2,
          seeds: numbers.formatNumber(values.seedsPerUnit),
        })}
      />
      <StatRow
        stats={[
          { label: t('order.seedsNeeded'), value: numbers.formatNumber(seedsNeeded) },
          { label: t('order.totalCost'), value: numbers.formatEuros(totalCost) },
          { label: t('order.perHectare'), value: numbers.formatEuros(costPerHa) },
        ]}
      />
      {values.band !== 'late' && lateUnits !== undefined && (
        <AppText variant="caption" color="caption">
          {t('order.lateSowing', {
            density: numbers.formatQuantity(lateDensity, 'seedsM2'),
            units: describeUnits(localizer, lateUnits),
          })}
        </AppText>
      )}
    </ResultPanel>
  );
}

export function OrderFooter({ form, project }: Props): ReactElement {
  const localizer = useLocalizer();
  const addRecord = useProjectStore((state) => state.addRecord);
  const { values, isValid } = useParsedValues(form);
  const { unitsToOrder, totalCost } = calculatePartialOrder(values, project.areaHa);

  return (
    <SaveBar
      form={form}
      isValid={isValid}
      summary={{
        title: unitsToOrder === undefined ? DASH : describeUnits(localizer, unitsToOrder),
        caption: localizer.numbers.formatEuros(totalCost),
      }}
      onSave={(inputs) => addRecord(project.id, (context) => createOrderPlan(inputs, context))}
    />
  );
}
