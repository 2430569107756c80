import countryNames from './country-names.json';
import { normalizeText } from '../common/text';

export interface Country {
  /** ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  aliases: string[];
}

const NAMES_BY_CODE: Record<string, string> = countryNames;

const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['UK', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'Great Britain', 'Britain'],
  IE: ['Republic of Ireland', 'Éire'],
  IT: ['Italia'],
  KR: ['Korea'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
};

export const COUNTRIES: readonly Country[] = Object.entries(NAMES_BY_CODE).map(([code, name]) => ({
  code,
  name,
  aliases: ALIASES_BY_CODE[code] ?? [],
}));

export function getCountryName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** Returns the country whose code, name or alias equals `text` after normalization. */
export function findCountry(text: string): Country | undefined {
  const key = normalizeText(text);
  return (
    COUNTRIES.find(({ code }) => code.toLowerCase() === key) ??
    COUNTRIES.find(({ name, aliases }) => [name, ...aliases].some((label) => normalizeText(label) === key))
  );
}
