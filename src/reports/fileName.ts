// Short enough for a 255-byte file name even when every character takes three bytes in UTF-8.
const MAX_STEM_LENGTH = 80;

/** Replaces every character that a file system, a file URI or a mail app could reject. */
export function createFileName(title: string, extension: string): string {
  const stem = title
    .normalize('NFC')
    .replace(/[/\\–]/g, '-')
    .replace(/[^\p{L}\p{N}'’&()_-]+/gu, ' ');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trim()}.${extension}`;
}
