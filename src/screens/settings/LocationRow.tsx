import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/constants/theme';
import { useAppForeground } from '@/hooks/useAppForeground';
import { useLocalizer } from '@/i18n/context';
import type { LocationPermission } from '@/services/types';
import { useServices } from '@/store/context';

const PERMISSION_TONES: Record<LocationPermission, Tone> = {
  granted: 'success',
  undetermined: 'neutral',
  denied: 'warning',
  permanentlyDenied: 'warning',
};

export function LocationRow(): ReactElement {
  const { t } = useLocalizer();
  const { location } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  const readPermission = useCallback(() => {
    location.getPermission().then(setPermission, () => setPermission(null));
  }, [location]);
  useFocusEffect(readPermission);
  useAppForeground(readPermission);

  // The system settings have no location entry until the app has asked once.
  const hasSystemSetting = permission !== null && permission !== 'undetermined';

  return (
    <ListRow
      icon="location-outline"
      title={t('location.title')}
      caption={t('location.caption')}
      badge={
        permission === null
          ? undefined
          : { label: t(`location.permissions.${permission}`), tone: PERMISSION_TONES[permission] }
      }
      onPress={hasSystemSetting ? () => void location.openSystemSettings() : undefined}
    />
  );
}
