import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SelectSheet } from '@/components/SelectSheet';
import { LANGUAGES, type Language } from '@/domain/language';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLocalizer } from '@/i18n/context';
import { usePreferencesStore } from '@/store/context';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', de: 'Deutsch' };

export function LanguageRow(): ReactElement {
  const { t, language } = useLocalizer();
  const { preferences, update } = usePreferencesStore((state) => state);
  const { state, run } = useAsyncTask();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        caption={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {state.status === 'failed' && <Notice tone="error" message={t('settings.languageFailed')} />}
      {isOpen && (
        <SelectSheet
          title={t('settings.language')}
          options={[
            { value: null, title: t('settings.deviceLanguage') },
            ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
          ]}
          value={preferences.language}
          onSelect={(value) => run(() => update((current) => ({ ...current, language: value })))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
