/** Combining accents, white space, and ASCII and typographic punctuation. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s!-/:-@[-`{-~\u2010-\u201f]/g;

/** Folds text so that comparisons ignore case, accents, spaces and punctuation. */
export function toSearchKey(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function includesSearchText(text: string, query: string): boolean {
  return toSearchKey(text).includes(toSearchKey(query));
}
