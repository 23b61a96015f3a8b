import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';

import { LanguageRow } from './LanguageRow';
import { LocationRow } from './LocationRow';
import { ReferenceCard } from './ReferenceCard';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  return (
    <Screen hero={<Hero title={t('tabs.settings')} />}>
      <ReferenceCard />
      <Card>
        <LanguageRow />
        <Divider />
        <ListRow
          icon="resize-outline"
          title={t('settings.units')}
          caption={t('settings.unitsValue')}
        />
        <Divider />
        <LocationRow />
      </Card>
      <Card>
        <ListRow
          icon="save-outline"
          title={t('backup.title')}
          caption={t('backup.caption')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Divider />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          caption={t('privacy.caption')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </Screen>
  );
}
