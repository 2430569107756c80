import { expect, test } from '@jest/globals';

import { createAccountStorage } from '@/lib/account-storage';
import { decodeBoxScores, encodeBoxScores } from '@/lib/box-scores/box-score-codec';
import { decodeLogs, encodeLogs } from '@/lib/logs/log-codec';
import { openLogStore } from '@/lib/logs/log-store';

import { createMemoryFileStore, createMemoryMediaStore, createMemoryStorage } from '../fakes/device';
import { buildGame, buildLine, buildLog } from '../support/builders';

/** Written by device format version 1. Later releases must still open it. */
const VERSION_1_OUTBOX_ROW = [
  'grandstamp:v1:ann:durable:outbox:game',
  '{"game":{"id":"game","source":"provider","leagueId":"nba","homeTeamId":"nba-bos","awayTeamId":"nba-dal","venueId":"td-garden","startAt":1718670600000,"localDate":"2024-06-17","status":"final","homeScore":106,"awayScore":88},"edit":{"content":{"status":"attended","note":"Banner 18","isSpecial":false,"taggedUserIds":[],"photoIds":[]},"editedFields":["note"],"addedPhotoIds":[],"removedPhotoIds":[]},"deletesStoredLog":false,"newPhotos":[],"unusedPhotoIds":[]}',
];

const VERSION_1_PHOTO_FIELDS =
  '{"edit":{"content":{"status":"attended","isSpecial":false,"taggedUserIds":[],"photoIds":["p"]},"editedFields":[],"addedPhotoIds":["p"],"removedPhotoIds":[]},"newPhotos":[{"id":"p","logId":"ann_game","userId":"ann","storageKey":"ann_p.jpg","width":640,"height":480}]}';

test("a version 1 outbox entry's staged photo is uploaded", async () => {
  const [key, json] = VERSION_1_OUTBOX_ROW;
  const device = createMemoryStorage();
  await device.multiSet([
    [key, JSON.stringify({ ...JSON.parse(json), ...JSON.parse(VERSION_1_PHOTO_FIELDS) })],
  ]);
  const services = {
    stagedPhotos: createMemoryFileStore(),
    mediaStore: createMemoryMediaStore(),
    ownLogs: { saveLog: async (_, { edit }) => edit.content },
  };
  await services.stagedPhotos.writeFile('ann_p.jpg', Uint8Array.of(1));
  await (await openLogStore('ann', createAccountStorage(device, 'ann'), services)).syncLogs();
  expect([...services.mediaStore.files]).toEqual([['ann_p.jpg', Uint8Array.of(1)]]);
});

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
