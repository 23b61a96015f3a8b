import type { ReactElement } from 'react';

import { getVarietyName, type ProjectReference } from '@/domain/catalog';
import { useLocalizer } from '@/i18n/context';

import { Notice } from './Notice';

type Props = { reference: ProjectReference };

export function WithdrawnNotice({ reference }: Props): ReactElement | null {
  const { t, translate } = useLocalizer();
  if (!reference.isWithdrawn) return null;

  return (
    <Notice
      tone="info"
      title={t('project.withdrawnTitle', { variety: translate(getVarietyName(reference)) })}
      message={t('project.withdrawnMessage')}
    />
  );
}
