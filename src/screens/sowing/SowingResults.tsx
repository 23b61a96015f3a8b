import type { ReactElement } from 'react';

import { Figure } from '@/components/Figure';
import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { SaveBar } from '@/components/form/SaveBar';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { ResultPanel } from '@/components/ResultPanel';
import { StatRow, type Stat } from '@/components/StatRow';
import { findDisplayDecimals } from '@/domain/decimal';
import { calculateSeedsPerRowMetre, calculateTargetKgHa } from '@/domain/drill';
import { calculateCoverage } from '@/domain/order';
import type { ProjectDocument } from '@/domain/project';
import { createSowingSetup } from '@/domain/recordFactories';
import type { Band } from '@/domain/sowingBand';
import { findCurrentRecord } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import { describeUnits, formatSeedRate } from '@/reports/resultText';
import { useProjectStore } from '@/store/context';

import type { SowingForm } from './schema';

type ResultsProps = { form: SowingForm; document: ProjectDocument };

export function SeedRateResults({ form, document }: ResultsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { targetSeedsM2, tgwG } = useParsedValues(form).values;
  const { areaHa, rowSpacingCm } = document.project;
  const order = findCurrentRecord(document, 'order');
  const targetKgHa = calculateIfDefined({ targetSeedsM2, tgwG }, calculateTargetKgHa);
  const coverage =
    order && calculateIfDefined({ ...order, areaHa, targetSeedsM2 }, calculateCoverage);
  const coveredArea = numbers.formatQuantity(coverage?.coveredHa, 'hectares', {
    decimals: findDisplayDecimals(coverage?.coveredHa ?? 0, { min: areaHa, max: Infinity }, 1),
  });

  const stats: Stat[] = [];
  if (rowSpacingCm !== null) {
    const seedCount = targetSeedsM2 && calculateSeedsPerRowMetre(targetSeedsM2, rowSpacingCm);
    stats.push({
      label: t('sowing.perRowMetre'),
      value: numbers.formatQuantity(seedCount, 'seeds', { decimals: 1 }),
    });
  }
  if (order) {
    stats.push({
      label: t('sowing.unitsCover', { count: order.unitsToOrder }),
      value: coveredArea,
    });
  }

  return (
    <>
      <ResultPanel>
        <Figure
          value={numbers.formatNumber(targetKgHa, { decimals: 1 })}
          unit={t('units.kilogramsHa')}
        />
        {stats.length > 0 && <StatRow stats={stats} />}
      </ResultPanel>
      {coverage && coverage.missingUnits > 0 && (
        <Notice
          tone="warning"
          title={t('sowing.shortfallTitle', {
            units: describeUnits(localizer, coverage.missingUnits),
          })}
          message={t('sowing.shortfallMessage', {
            covered: coveredArea,
            area: numbers.formatQuantity(areaHa, 'hectares'),
          })}
        />
      )}
    </>
  );
}

type FooterProps = { form: SowingForm; projectId: string; band: Band };

export function SowingFooter({ form, projectId, band }: FooterProps): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const addRecord = useProjectStore((state) => state.addRecord);
  const { values, isValid } = useParsedValues(form);
  const { targetSeedsM2, tgwG, widthM } = values;
  const targetKgHa = calculateIfDefined({ targetSeedsM2, tgwG }, calculateTargetKgHa);

  return (
    <SaveBar
      form={form}
      isValid={isValid}
      summary={{
        title: formatSeedRate(localizer, targetKgHa),
        caption: `${numbers.formatQuantity(targetSeedsM2, 'seedsM2')} · ${t(`bands.${band}`)}`,
        invalidCaption: widthM === undefined ? t('sowing.enterWidth') : undefined,
      }}
      onSave={(inputs) => addRecord(projectId, (context) => createSowingSetup(inputs, context))}
    />
  );
}
