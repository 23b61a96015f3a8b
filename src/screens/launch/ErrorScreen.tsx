import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/i18n/context';

type Props = { kind: 'storage' | 'crash'; onRetry(): void };

export function ErrorScreen({ kind, onRetry }: Props): ReactElement {
  const { t } = useLocalizer();
  const title = t(`launch.${kind}Title`);
  useAnnouncement(title);

  return (
    <Screen hero={<Hero title={t('app.name')} subtitle={t('app.tagline')} />}>
      <EmptyState title={title} message={t(`launch.${kind}Message`)}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
