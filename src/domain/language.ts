export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** English text, with the translations that exist for it. */
export type LocalizedText = { en: string; fr?: string; de?: string };

/** Per language code, a map from English text to its translation. */
export type Translations = Record<string, Record<string, string>>;

export function createLocalizedText(text: string, translations: Translations): LocalizedText {
  const fr = translations.fr?.[text];
  const de = translations.de?.[text];
  return { en: text, ...(fr && { fr }), ...(de && { de }) };
}

/** Returns the first of the device's `languageCodes` that the app supports, else English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  const supportedCodes = languageCodes.flatMap((code) => LANGUAGES.filter((item) => item === code));
  return supportedCodes[0] ?? 'en';
}
