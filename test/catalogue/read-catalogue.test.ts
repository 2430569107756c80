import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from '@jest/globals';

import { readCatalogue } from '../../catalogue/read/read-catalogue';
import { selectGames } from '../../catalogue/read/select-games';
import { buildGame, REFERENCE } from '../support/builders';

const GAME_HEADER = 'id,leagueId,homeTeamId,awayTeamId,venueId,startAt,status,homeScore,awayScore';
const GAME_ROW = 'game,nba,nba-bos,nba-dal,td-garden,2024-06-18T00:30:00Z,final,106,88';
const GAMES = `${GAME_HEADER}\n${GAME_ROW}\n`;
const LINE_HEADER = 'gameId,playerId,playerName,teamId,pts,reb';
const VENUE_HEADER = 'id,name,city,country,lat,lng,timeZone';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function readFiles(contentsByPath) {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  for (const [name, content] of Object.entries({ 'games/nba-2023-24.csv': GAMES, ...contentsByPath })) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), content);
  }
  return readCatalogue(directory);
}

test.each([
  ['a clean file', GAMES],
  ['a byte order mark and CRLF', `\uFEFF${GAMES.replaceAll('\n', '\r\n')}`],
  ['semicolons', GAMES.replaceAll(',', ';')],
  ['tabs', GAMES.replaceAll(',', '\t')],
  ['padded cells', GAMES.replaceAll(',', ' , ')],
  ['upper case', GAMES.toUpperCase()],
  ['a title and blank rows', `Finals 2024\n\n${GAME_HEADER}\n,,,,\n${GAME_ROW}\n\n`],
  ['a local time with an offset', GAMES.replace('2024-06-18T00:30:00Z', '2024-06-17 20:30 -0400')],
  ['scores exported as floats', GAMES.replace('106,88', '106.0,88.0')],
])('%s gives the same game', (_, content) => {
  expect(readFiles({ 'games/nba-2023-24.csv': content }).games).toEqual([
    { game: buildGame(), seasonName: '2023-24', lines: [] },
  ]);
});

test.each([
  [GAMES.replace('td-garden', 'nowhere'), 'nba-2023-24.csv:2: venueId "nowhere" is unknown'],
  [GAMES.replace('nba-dal', 'mlb-bos'), ':2: awayTeamId "mlb-bos" is not in league "nba"'],
  [GAMES + GAME_ROW, ':3: id "game" is a duplicate'],
  [GAMES.replace(':00Z', ':00'), ':2: startAt "2024-06-18T00:30:00" must be an ISO 8601 time with a zone'],
  [GAMES.replace('06-18', '02-30'), ':2: startAt "2024-02-30T00:30:00Z"'],
  [GAMES.replace(',88', ','), ':2: homeScore "106" and awayScore must both be set'],
  [GAMES.replace('venueId', 'ground'), ':1: column "venueId" is missing'],
])('an invalid game file is reported with its line and value (%#)', (content, expectedMessage) => {
  expect(() => readFiles({ 'games/nba-2023-24.csv': content })).toThrow(expectedMessage);
});

test.each([
  ['v,Park,Boston,US,142.3,-71,America/New_York', 'venues.csv:2: lat "142.3"'],
  ['v,Park,Boston,US,0,0,America/New_York', 'venues.csv:2: lat "0"'],
  ['v,Park,Boston,US,42,-71,Eastern', 'venues.csv:2: timeZone "Eastern"'],
])('the venue row "%s" is rejected', (row, expectedMessage) => {
  expect(() => readFiles({ 'venues.csv': `${VENUE_HEADER}\n${row}` })).toThrow(expectedMessage);
});

test('a blank statistic is absent, not zero', () => {
  const { games } = readFiles({ 'player-lines/nba.csv': `${LINE_HEADER}\ngame,p1,Otis Quill,nba-bos,0,` });
  expect(games[0].lines[0].stats).toEqual({ pts: 0 });
});

test('a repeated player line is rejected', () => {
  const content = LINE_HEADER + '\ngame,p1,Otis Quill,nba-bos,1,1'.repeat(2);
  expect(() => readFiles({ 'player-lines/nba.csv': content })).toThrow(':3: playerId "p1" is a duplicate');
});

test('credits come from SOURCES.md', () => {
  const markdown =
    '# Sources\n\nIntro\n\n## Credit notices\n\n> First\n> credit.\n\nSecond.\n\n## Other\n\nIgnored';
  expect(readFiles({ 'SOURCES.md': markdown }).credits).toEqual(['First credit.', 'Second.']);
});

test('an unknown season lists the available ones', () => {
  expect(() => selectGames(readFiles({}), { seasons: '1999' })).toThrow(
    'No games for season "1999". Available: 2023-24.',
  );
});

test.each([
  ['mlb', 30],
  ['nba', 30],
  ['nfl', 32],
  ['nhl', 32],
  ['epl', 20],
])('the bundled %s has %i teams with a home venue', (leagueId, expectedCount) => {
  expect(REFERENCE.teams.filter((team) => team.leagueId === leagueId && team.homeVenueId)).toHaveLength(
    expectedCount,
  );
});
