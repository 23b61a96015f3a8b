import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Figure } from '@/components/Figure';
import { tones } from '@/constants/theme';
import { getProfitOutcome, PROFIT_MODES } from '@/domain/profit';
import type { ProfitBalance } from '@/domain/records';
import type { SeasonProfit } from '@/domain/seasonSummary';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { OUTCOME_TONES } from '@/reports/recordSummary';
import { formatDifference, formatDifferencePerHa } from '@/reports/resultText';

import { PagedList } from './PagedList';
import { ProjectLink } from './ProjectLink';

type Props = { profit: SeasonProfit };

export function ProfitCard({
  profit: { balances, staleBalances, diffFarm, areaHa },
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const navigation = useAppNavigation();
  const outcome = getProfitOutcome(diffFarm);
  const sources = PROFIT_MODES.flatMap((mode) => {
    const count = balances.filter(({ balance }) => balance.mode === mode).length;
    return count > 0 ? t(`season.sources.${mode}`, { count }) : [];
  });

  function openBalance({ projectId, mode }: ProfitBalance): void {
    navigation.navigate('Profit', { projectId, mode });
  }

  return (
    <Card icon="trending-up-outline" title={t('season.profitTitle')}>
      {balances.length === 0 ? (
        <AppText color="caption">{t('season.profitEmpty')}</AppText>
      ) : (
        <>
          <Figure
            caption={t(`profit.outcomes.${outcome}`)}
            value={formatDifference(localizer, diffFarm)}
            unit={t('season.onArea', { area: numbers.formatQuantity(areaHa, 'hectares') })}
            color={tones[OUTCOME_TONES[outcome]].text}
          />
          <AppText variant="caption" color="caption">
            {sources.join(' · ')}
          </AppText>
          <Divider />
        </>
      )}
      <PagedList
        items={balances}
        renderItem={({ project, balance }) => (
          <ProjectLink
            key={project.id}
            name={project.name}
            caption={`${t(`profit.modes.${balance.mode}`)} · ${formatDifferencePerHa(localizer, balance.diffHa)}`}
            value={formatDifference(localizer, balance.diffFarm)}
            valueColor={balance.diffFarm < 0 ? 'error' : 'text'}
            onPress={() => openBalance(balance)}
          />
        )}
      />
      <PagedList
        items={staleBalances}
        renderItem={({ project, balance }) => (
          <ProjectLink
            key={project.id}
            name={project.name}
            caption={t('season.staleBalance')}
            value={t('stale.recalculate')}
            valueColor="warning"
            onPress={() => openBalance(balance)}
          />
        )}
      />
    </Card>
  );
}
