/** Markup that `html` has already escaped. */
export type Markup = { readonly source: string };

type Interpolation = Markup | readonly Markup[] | string | number | false | null | undefined;

function serializeInterpolation(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') {
    return 'source' in value ? value.source : value.map(serializeInterpolation).join('');
  }
  return String(value).replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  const parts = strings.map((text, index) => text + serializeInterpolation(values[index]));
  return { source: parts.join('') };
}
