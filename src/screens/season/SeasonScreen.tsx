import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { SelectSheet } from '@/components/SelectSheet';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { ProjectDocument } from '@/domain/project';
import { selectHarvestYear } from '@/domain/season';
import {
  listHarvestYears,
  listSeasonDocuments,
  summarizeSeasonOrder,
  summarizeSeasonProfit,
} from '@/domain/seasonSummary';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { useDeferredDocuments, useToday } from '@/store/context';

import { ExcludedProjectsCard, OrderGroupCard } from './OrderCards';
import { PagedList } from './PagedList';
import { ProfitCard } from './ProfitCard';

type Props = { allDocuments: readonly ProjectDocument[] };

const Season = memo(function Season({ allDocuments }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const navigation = useAppNavigation();
  const today = useToday();
  const harvestYears = listHarvestYears(allDocuments);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [isYearListOpen, setIsYearListOpen] = useState(false);
  const harvestYear =
    harvestYears.find((year) => year === selectedYear) ?? selectHarvestYear(harvestYears, today);
  const documents = listSeasonDocuments(allDocuments, harvestYear);
  const yearLabel = t('project.harvestOf', { year: harvestYear });

  if (documents.length === 0) {
    return (
      <Screen hero={<Hero title={t('tabs.season')} subtitle={yearLabel} />}>
        <EmptyState title={t('season.emptyTitle')} message={t('season.emptyMessage')}>
          <Button
            icon="add"
            label={t('home.create')}
            onPress={() => navigation.navigate('ProjectForm')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const order = summarizeSeasonOrder(documents);
  const hero = (
    <Hero
      title={t('tabs.season')}
      stats={[
        {
          value: numbers.formatNumber(order.unitsToOrder),
          label: t('season.unitsToOrder', { count: order.unitsToOrder }),
        },
        { value: numbers.formatEuros(order.totalCost), label: t('season.budget') },
        {
          value: numbers.formatQuantity(order.areaHa, 'hectares', { decimals: 2 }),
          label: t('season.planned'),
        },
      ]}
    >
      <Touchable
        label={`${t('fields.harvestYear')}: ${harvestYear}`}
        onPress={() => setIsYearListOpen(true)}
        style={styles.yearButton}
      >
        <AppText color="onBrand">{yearLabel}</AppText>
        <Icon name="chevron-down" color="onBrand" size={sizes.iconSmall} />
      </Touchable>
    </Hero>
  );

  return (
    <Screen hero={hero}>
      <PagedList
        items={order.groups}
        renderItem={(group) => <OrderGroupCard key={group.orders[0].id} group={group} />}
      />
      {order.excludedProjects.length > 0 && <ExcludedProjectsCard items={order.excludedProjects} />}
      <ProfitCard profit={summarizeSeasonProfit(documents)} />
      <Button
        variant="outline"
        icon="share-outline"
        label={t('season.export')}
        onPress={() => navigation.navigate('SeasonExport', { harvestYear })}
      />
      {isYearListOpen && (
        <SelectSheet
          title={t('fields.harvestYear')}
          options={harvestYears.map((year) => ({
            value: year,
            title: t('project.harvestOf', { year }),
          }))}
          value={harvestYear}
          onSelect={(year) => setSelectedYear(year)}
          onClose={() => setIsYearListOpen(false)}
        />
      )}
    </Screen>
  );
});

export function SeasonScreen(): ReactElement {
  return <Season allDocuments={useDeferredDocuments()} />;
}

const styles = StyleSheet.create({
  yearButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginVertical: -spacing.md,
  },
});
