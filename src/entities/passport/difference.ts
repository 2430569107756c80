import { getAccoladeKey, type Accolade } from './accolades';
import type { AttendedGame, VisitedVenue } from './attendance';
import type { Passport } from './tally';

export interface PassportDifference {
  games: AttendedGame[];
  venues: VisitedVenue[];
  /** Excludes venue accolades, which `venues` already reports. */
  accolades: Accolade[];
}

function subtractByKey<Item>(items: Item[], excludedItems: Item[], getKey: (item: Item) => string): Item[] {
  const excludedKeys = new Set(excludedItems.map(getKey));
  return items.filter((item) => !excludedKeys.has(getKey(item)));
}

/** Returns what `passport` contains and `baseline` does not. */
export function subtractPassport(passport: Passport, baseline: Passport): PassportDifference {
  return {
    games: subtractByKey(passport.games, baseline.games, ({ game }) => game.id),
    venues: subtractByKey(passport.venues, baseline.venues, ({ venue }) => venue.id),
    accolades: subtractByKey(passport.accolades, baseline.accolades, getAccoladeKey).filter(
      ({ type }) => type !== 'venue',
    ),
  };
}
