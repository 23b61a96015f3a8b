import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useLocalizer } from '@/i18n/context';

type Topic = { title: string; text: string };

function renderTopics(topics: Record<string, Topic>): ReactElement[] {
  return Object.values(topics).map(({ title, text }) => (
    <View key={title}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText color="label">{text}</AppText>
    </View>
  ));
}

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <Notice
        tone="info"
        title={t('privacy.indicativeTitle')}
        message={t('privacy.indicativeMessage')}
      />
      <Card icon="library-outline" title={t('privacy.sourcesTitle')}>
        {renderTopics(t('privacy.sources', { returnObjects: true }))}
      </Card>
      <Card icon="shield-checkmark-outline" title={t('privacy.dataTitle')}>
        {renderTopics(t('privacy.data', { returnObjects: true }))}
      </Card>
    </Screen>
  );
}
