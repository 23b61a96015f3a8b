import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { findLatestBalance, type ProjectDocument } from '@/domain/project';
import type { ProfitBalance } from '@/domain/records';
import { isStale } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import { formatDifference } from '@/reports/resultText';

import { TableRow } from './TableRow';

type Props = { document: ProjectDocument };

/** The saved forecast beside the saved harvest balance. It needs both. */
export function ModeComparison({ document }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const forecast = findLatestBalance(document, 'forecast');
  const harvest = findLatestBalance(document, 'harvest');
  if (forecast === undefined || harvest === undefined) return null;

  const rows: { label: string; format(balance: ProfitBalance): string; isSigned?: boolean }[] = [
    {
      label: t('profit.yields.hybrid'),
      format: ({ hybrid }) => numbers.formatYield(hybrid.grainT),
    },
    { label: t('profit.yields.line'), format: ({ line }) => numbers.formatYield(line.grainT) },
    {
      label: t('profit.margins.hybrid'),
      format: ({ marginHybrid }) => numbers.formatEuros(marginHybrid),
    },
    {
      label: t('profit.margins.line'),
      format: ({ marginLine }) => numbers.formatEuros(marginLine),
    },
    {
      label: t('profit.differencePerHa'),
      format: ({ diffHa }) => formatDifference(localizer, diffHa),
      isSigned: true,
    },
  ];

  function renderHeading(balance: ProfitBalance): ReactElement {
    return (
      <>
        <AppText variant="bodyStrong" color="brand">
          {t(`profit.modes.${balance.mode}`)}
        </AppText>
        {isStale(document, balance) && (
          <AppText variant="badge" color="warning">
            {t('status.stale')}
          </AppText>
        )}
      </>
    );
  }

  function renderValue(row: (typeof rows)[number], balance: ProfitBalance): ReactElement {
    const text = row.format(balance);
    return (
      <AppText
        variant="bodyStrong"
        color={row.isSigned && balance.diffHa < 0 ? 'error' : 'text'}
        aria-label={`${t(`profit.modes.${balance.mode}`)}, ${row.label}: ${text}`}
      >
        {text}
      </AppText>
    );
  }

  return (
    <Card icon="swap-horizontal-outline" title={t('profit.comparison')}>
      <TableRow label={null} left={renderHeading(forecast)} right={renderHeading(harvest)} />
      {rows.map((row) => (
        <TableRow
          key={row.label}
          label={
            <AppText variant="caption" color="caption" aria-hidden>
              {row.label}
            </AppText>
          }
          left={renderValue(row, forecast)}
          right={renderValue(row, harvest)}
        />
      ))}
    </Card>
  );
}
