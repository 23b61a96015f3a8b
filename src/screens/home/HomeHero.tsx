import { memo, type ReactElement } from 'react';

import { Hero } from '@/components/Hero';
import type { ProjectDocument } from '@/domain/project';
import { selectHarvestYear } from '@/domain/season';
import {
  countSeasonUnits,
  listSeasonDocuments,
  listHarvestYears,
  sumAreaHa,
} from '@/domain/seasonSummary';
import { useLocalizer } from '@/i18n/context';
import { useToday } from '@/store/context';

type Props = { documents: readonly ProjectDocument[] };

export const HomeHero = memo(function HomeHero({ documents }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const harvestYear = selectHarvestYear(listHarvestYears(documents), useToday());
  const seasonDocuments = listSeasonDocuments(documents, harvestYear);
  const unitCount = countSeasonUnits(seasonDocuments);

  return (
    <Hero
      title={t('tabs.projects')}
      subtitle={t('project.harvestOf', { year: harvestYear })}
      stats={[
        {
          value: numbers.formatNumber(seasonDocuments.length),
          label: t('home.plots', { count: seasonDocuments.length }),
        },
        {
          value: numbers.formatQuantity(sumAreaHa(seasonDocuments), 'hectares', { decimals: 2 }),
          label: t('home.hybridWheat'),
        },
        {
          value: numbers.formatNumber(unitCount),
          label: t('home.unitsPlanned', { count: unitCount }),
        },
      ]}
    />
  );
});
