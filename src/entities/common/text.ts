/** Letters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the comparison key of `text`: lower case, without accents, punctuation or repeated spaces. */
export function normalizeText(text: string): string {
  return collapseWhitespace(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replaceAll('&', ' and ')
      .replace(/[\u0300-\u036f]|['‘’.]/g, '')
      .replace(/[ßæœøđðłıþ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
      .replace(/[!-/:-@[-`{-~\u2010-\u201f]/g, ' '),
  );
}

/** Returns the items whose text contains every word of `query`. A blank `query` matches all items. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}

/** Compares by code unit, so that the order is identical on every device and on the server. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a non-cryptographic 52-bit hash of `text`, built from two multiplicative 32-bit hashes. */
export function hashText(text: string): number {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b);
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
