import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { selectLanguage } from '@/domain/language';
import { useAppForeground } from '@/hooks/useAppForeground';
import { usePreferencesStore, useServices } from '@/store/context';

import { LocalizerContext } from './context';
import { createLocalizer } from './localizer';

type Props = { children: ReactNode };

export function LocalizerProvider({ children }: Props): ReactElement {
  const { getLanguageCodes } = useServices();
  const [deviceLanguage, setDeviceLanguage] = useState(() => selectLanguage(getLanguageCodes()));
  // Android does not restart the app when the system language changes.
  useAppForeground(
    useCallback(() => setDeviceLanguage(selectLanguage(getLanguageCodes())), [getLanguageCodes]),
  );
  const language = usePreferencesStore((state) => state.preferences.language) ?? deviceLanguage;
  const localizer = useMemo(() => createLocalizer(language), [language]);

  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
