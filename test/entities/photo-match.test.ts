import { describe, expect, test } from '@jest/globals';

import { buildSuggestionGroups, HOUR_MS, matchPhotos } from '@/entities';

import { offsetPosition } from '../../dev/samples/sample-roll';
import { buildGame, getVenue, REFERENCE } from '../support/builders';

const game = buildGame();

function buildPhoto({ offsetMs = HOUR_MS, northMeters = 0, eastMeters = 0, venueId = 'td-garden' } = {}) {
  return {
    id: 'photo',
    takenAt: game.startAt + offsetMs,
    ...offsetPosition(getVenue(venueId), northMeters, eastMeters),
  };
}

function matchPhoto(photo, overrides = {}) {
  return matchPhotos({
    photos: [photo],
    venues: REFERENCE.venues,
    games: [game],
    skipGameIds: [],
    ...overrides,
  });
}

describe('matchPhotos', () => {
  test.each([
    [{ offsetMs: -2 * HOUR_MS }, 1],
    [{ offsetMs: -2 * HOUR_MS - 1 }, 0],
    [{ offsetMs: 5 * HOUR_MS }, 1],
    [{ offsetMs: 5 * HOUR_MS + 1 }, 0],
    [{ northMeters: 1495 }, 1],
    [{ northMeters: -1505 }, 0],
    [{ eastMeters: 1495 }, 1],
    [{ eastMeters: 1505 }, 0],
  ])('a photo at %j matches %i games', (position, expectedCount) => {
    expect(matchPhoto(buildPhoto(position)).suggestions).toHaveLength(expectedCount);
  });

  test.each([{}, { lat: 0, lng: 0 }, { lat: NaN, lng: 1 }, { lat: 42 }])(
    '%j counts as without location',
    (position) => {
      expect(matchPhoto({ id: 'photo', takenAt: game.startAt, ...position })).toEqual({
        suggestions: [],
        withoutLocation: 1,
      });
    },
  );

  test('a photo without a date does not match', () => {
    expect(matchPhoto({ ...buildPhoto(), takenAt: undefined })).toEqual({
      suggestions: [],
      withoutLocation: 0,
    });
  });

  test('a skipped game is not suggested', () => {
    expect(matchPhoto(buildPhoto(), { skipGameIds: [game.id] }).suggestions).toEqual([]);
  });

  test('a postponed game is not suggested', () => {
    expect(matchPhoto(buildPhoto(), { games: [buildGame({ status: 'postponed' })] }).suggestions).toEqual([]);
  });
});

describe('buildSuggestionGroups', () => {
  const neighbouringGames = [
    buildGame({ id: 'arena', venueId: 'rocket-arena' }),
    buildGame({ id: 'ballpark', venueId: 'progressive-field' }),
  ];
  const ballparkPhoto = buildPhoto({ venueId: 'progressive-field' });

  function groupSuggestions(photo, games, loggedGameIds = []) {
    return buildSuggestionGroups(matchPhoto(photo, { games }).suggestions, {
      loggedGameIds: new Set(loggedGameIds),
      dismissedGameIds: new Set(),
    });
  }

  test('a lone game at the venue is unambiguous', () => {
    expect(groupSuggestions(buildPhoto({ northMeters: 300 }), [game])).toMatchObject([
      [{ isAtVenue: true, isUnambiguous: true }],
    ]);
  });

  test('a photo from 800 m away is only nearby', () => {
    expect(groupSuggestions(buildPhoto({ northMeters: 800 }), [game])).toMatchObject([
      [{ isAtVenue: false, isUnambiguous: false }],
    ]);
  });

  test('neighbouring venues are alternatives, closest first', () => {
    expect(groupSuggestions(ballparkPhoto, neighbouringGames)).toMatchObject([
      [{ game: { id: 'ballpark' } }, { game: { id: 'arena' } }],
    ]);
  });

  test('in a doubleheader, the game in progress comes first', () => {
    const games = [game, buildGame({ id: 'second', startAt: game.startAt + 4 * HOUR_MS })];
    expect(groupSuggestions(buildPhoto({ offsetMs: 4.5 * HOUR_MS }), games)).toMatchObject([
      [{ game: { id: 'second' } }, { game: { id: 'game' } }],
    ]);
  });

  test('the alternative to a logged game stays ambiguous', () => {
    expect(groupSuggestions(ballparkPhoto, neighbouringGames, ['ballpark'])).toMatchObject([
      [{ game: { id: 'arena' }, isUnambiguous: false }],
    ]);
  });
});
