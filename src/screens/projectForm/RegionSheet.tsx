import type { ReactElement } from 'react';

import type { Region } from '@/api/types.gen';
import { Notice } from '@/components/Notice';
import { SelectSheet } from '@/components/SelectSheet';
import { useLocalizer } from '@/i18n/context';
import { useCatalog, useServices } from '@/store/context';

import type { LocatorFailure } from './useRegionLocator';

type Props = {
  regionId: string;
  failure: LocatorFailure | undefined;
  onSelect(regionId: string): void;
  onClose(): void;
};

export function RegionSheet({ regionId, failure, onSelect, onClose }: Props): ReactElement {
  const { t, language } = useLocalizer();
  const { location } = useServices();
  const { regions } = useCatalog();
  const countryNames: Record<string, string> = t('countries', { returnObjects: true });
  const { compare } = new Intl.Collator(language);

  // The country whose code equals the language's, FR for French and DE for German, comes first.
  const getCountryRank = ({ countryCode }: Region): number =>
    countryCode.toLowerCase() === language ? 0 : 1;
  const options = [...regions]
    .sort(
      (left, right) =>
        getCountryRank(left) - getCountryRank(right) || compare(left.name, right.name),
    )
    .map(({ id, name, countryCode }) => ({
      value: id,
      title: name,
      group: countryNames[countryCode] ?? countryCode,
    }));

  const settingsAction = {
    label: t('location.openSettings'),
    onPress: () => void location.openSystemSettings(),
  };

  return (
    <SelectSheet
      isSearchable
      title={t('project.chooseRegion')}
      options={options}
      value={regionId}
      onSelect={onSelect}
      onClose={onClose}
      notice={
        failure && (
          <Notice
            isAnnounced
            tone="warning"
            title={t(`location.failures.${failure}`)}
            message={t('location.chooseManually')}
            action={failure === 'permanentlyDenied' ? settingsAction : undefined}
          />
        )
      }
    />
  );
}
