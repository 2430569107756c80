import { beforeEach, expect, test } from '@jest/globals';

import { decodeSchedule } from '@/entities';

import { requireIndexes } from './index-guard';
import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { createLogs } from '../../dev/tools/admin';
import { propagateGameChanges } from '../../functions/src/logs/propagate-game-changes';
import { createIsolatedProject } from '../support/backend';
import { buildCatalogue, buildGame, buildLine } from '../support/builders';

const game = buildGame();
const rescheduledGame = buildGame({ startAt: Date.UTC(2024, 6, 2), localDate: '2024-07-01' });
let db;

requireIndexes();
beforeEach(async () => {
  ({ db } = createIsolatedProject());
  await seedCatalogue(db, buildCatalogue([game]));
});

test('an unchanged catalogue writes nothing', async () => {
  expect(await seedCatalogue(db, buildCatalogue([game]))).toBe(0);
});

test("a partial seed keeps a venue's other games", async () => {
  await seedCatalogue(db, buildCatalogue([buildGame({ id: 'hockey', leagueId: 'nhl' })]));
  const schedule = decodeSchedule((await db.doc('venueSchedules/td-garden_2024').get()).get('json'));
  expect(schedule.map(({ id }) => id)).toEqual(['game', 'hockey']);
});

test('a rescheduled game leaves its former month', async () => {
  await seedCatalogue(db, buildCatalogue([rescheduledGame]));
  expect((await db.collection('leagueSchedules').get()).docs.map(({ id }) => id)).toEqual(['nba_2024-07']);
});

test('a late box score queues a catalogue change, and a new game does not', async () => {
  await seedCatalogue(db, buildCatalogue([game, buildGame({ id: 'new' })], [buildLine('game')]));
  expect((await db.collection('catalogueChanges').get()).docs.map((change) => change.get('gameIds'))).toEqual(
    [['game']],
  );
});

test('rerunning completes an interrupted seed', async () => {
  const catalogue = buildCatalogue([rescheduledGame]);
  const interruptSeed = () => {
    throw new Error('Interrupted');
  };
  await expect(seedCatalogue(db, catalogue, interruptSeed)).rejects.toThrow('Interrupted');
  await seedCatalogue(db, catalogue);
  expect((await db.doc('leagueSchedules/nba_2024-07').get()).exists).toBe(true);
});

test("a new start time reaches the game's logs", async () => {
  await createLogs(db, 'ann', [game]);
  await seedCatalogue(db, buildCatalogue([rescheduledGame]));
  await propagateGameChanges(db, [game.id]);
  expect((await db.doc('gameLogs/ann_game').get()).get('startAt')).toBe(rescheduledGame.startAt);
});
