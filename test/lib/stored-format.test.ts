import { expect, test } from '@jest/globals';

import { createAccountStorage } from '@/lib/account-storage';
import { decodeBoxScores, encodeBoxScores } from '@/lib/box-scores/box-score-codec';
import { decodeLogs, encodeLogs } from '@/lib/logs/log-codec';
import { openLogStore } from '@/lib/logs/log-store';

import { createMemoryStorage } from '../fakes/device';
import { buildGame, buildLine, buildLog } from '../support/builders';

/** Written by device format version 1. Later releases must still open it. */
const VERSION_1_OUTBOX_ROW = [
  'grandstamp:v1:ann:durable:outbox:game',
  '{"game":{"id":"game","source":"provider","leagueId":"nba","homeTeamId":"nba-bos","awayTeamId":"nba-dal","venueId":"td-garden","startAt":1718670600000,"localDate":"2024-06-17","status":"final","homeScore":106,"awayScore":88},"edit":{"content":{"status":"attended","note":"Banner 18","isSpecial":false,"taggedUserIds":[],"photoIds":[]},"editedFields":["note"],"addedPhotoIds":[],"removedPhotoIds":[]},"deletesStoredLog":false,"newPhotos":[],"unusedPhotoIds":[]}',
];

test('a version 1 outbox entry opens as a pending log', async () => {
  const device = createMemoryStorage();
  await device.multiSet([VERSION_1_OUTBOX_ROW]);
  const store = await openLogStore('ann', createAccountStorage(device, 'ann'), {});
  expect(store.state.getState().logs).toMatchObject([
    { isPending: true, log: { id: 'ann_game', note: 'Banner 18' } },
  ]);
});

test('box scores survive encoding', () => {
  const boxScores = new Map([
    ['a', { revision: 1.5, lines: [buildLine('a'), buildLine('a', { teamId: 'nba-dal', stats: {} })] }],
    ['b', { revision: 2, lines: [] }],
  ]);
  expect(decodeBoxScores(encodeBoxScores(boxScores))).toEqual(boxScores);
});

test('logs survive encoding', () => {
  const games = [
    buildGame(),
    buildGame({ id: 'manual_ann_1', source: 'manual', venueName: 'Champion Hill' }),
  ];
  const logs = games.map((game) => ({ game, log: buildLog(game, { note: 'Banner 18', updatedAt: 2.5 }) }));
  expect(decodeLogs('ann', JSON.parse(JSON.stringify(encodeLogs(logs))))).toEqual(logs);
});
