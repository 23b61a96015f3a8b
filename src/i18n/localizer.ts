// Hermes has no Intl.PluralRules, and i18next needs it when it initialises.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language, LocalizedText } from '@/domain/language';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export type Localizer = {
  language: Language;
  t: TFunction;
  numbers: NumberFormatter;
  dates: DateFormatter;
  translate(text: LocalizedText): string;
};

// The annotation makes a key that is missing from a translation a type error.
const MESSAGES: Record<Language, typeof en> = { en, fr, de };

export function createLocalizer(language: Language): Localizer {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // React Native renders text literally, and the HTML reports escape it themselves.
    interpolation: { escapeValue: false },
  });
  const t = i18n.getFixedT(language);

  return {
    language,
    t,
    numbers: createNumberFormatter(language, t),
    dates: createDateFormatter(language),
    translate: (text) => text[language] ?? text.en,
  };
}
