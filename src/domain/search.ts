function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s'’-]+/g, ' ')
    .trim();
}

/** Ignores case, accents, and the difference between spaces, hyphens and apostrophes. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return items;
  return items.filter((item) => normalizeSearchText(getText(item)).includes(normalizedQuery));
}
