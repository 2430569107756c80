import { getLogId, involvesAnyTeam, type Game, type LogContent } from '@/entities';
import { FieldValue } from 'firebase-admin/firestore';

import { createRandom, type Random } from './random';
import { createAccount, createFollow, createLogs, createProfile, type Admin } from '../tools/admin';

export const TEST_PASSWORD = 'grandstamp';

const SAMPLE_USERS = [
  {
    id: 'new',
    login: { email: 'new@grandstamp.test', description: 'a new fan with an empty passport' },
    handle: 'rookie',
    displayName: 'Riley Park',
    favoriteTeamIds: ['nba-chi'],
    privacy: 'followers',
    gameCount: 0,
  },
  {
    id: 'maya',
    login: { email: 'maya@grandstamp.test', description: 'well travelled, with friends' },
    handle: 'maya_roadtrips',
    displayName: 'Maya Okafor',
    favoriteTeamIds: ['mlb-bos', 'nba-bos'],
    privacy: 'public',
    gameCount: 64,
  },
  {
    id: 'tom',
    login: { email: 'tom@grandstamp.test', description: 'a groundhopper who follows Maya' },
    handle: 'tom92',
    displayName: 'Tom Hargreaves',
    favoriteTeamIds: ['epl-ful'],
    privacy: 'public',
    gameCount: 16,
  },
  {
    id: 'ines',
    login: { email: 'ines@grandstamp.test', description: 'followers only' },
    handle: 'ines_m',
    displayName: 'Inés Muñoz',
    favoriteTeamIds: ['nhl-vgk', 'nfl-lv'],
    privacy: 'followers',
    gameCount: 12,
  },
] as const;

export const TEST_LOGINS = SAMPLE_USERS.map(({ login }) => login);

const NOTES = [
  'First game with Dad in twenty years. He still keeps score by hand.',
  'Drove six hours for this and would do it again tomorrow.',
  'Loudest crowd I have ever been part of.',
  'Terrible seats, brilliant night.',
];

function generateLogContent(random: Random): Partial<LogContent> {
  const note = random.nextBoolean(0.25) ? random.pickItem(NOTES) : undefined;
  return {
    note,
    isSpecial: note !== undefined && random.nextBoolean(0.25),
    rating: random.nextBoolean(0.6) ? random.nextInteger(3, 5) : undefined,
    seat: random.nextBoolean(0.4)
      ? `Section ${random.nextInteger(101, 330)}, row ${random.nextInteger(1, 28)}`
      : undefined,
  };
}

function selectGames(
  random: Random,
  games: Game[],
  favoriteTeamIds: readonly string[],
  gameCount: number,
): Game[] {
  const finalGames = games.filter((game) => game.status === 'final');
  const isFavorite = (game: Game) => involvesAnyTeam(game, favoriteTeamIds);
  return [
    ...random.sampleItems(finalGames.filter(isFavorite), gameCount / 2),
    ...random.sampleItems(
      finalGames.filter((game) => !isFavorite(game)),
      gameCount / 2,
    ),
    ...games.filter((game) => gameCount > 0 && game.startAt > Date.now() && isFavorite(game)).slice(1, 2),
  ];
}

/** Creates the test logins and their data, once per database. */
export async function seedSampleUsers(admin: Admin, games: Game[]): Promise<void> {
  const markerRef = admin.db.doc('devState/sampleUsers');
  if ((await markerRef.get()).exists) return;
  await markerRef.set({ createdAt: FieldValue.serverTimestamp() });

  for (const { id, login, gameCount, favoriteTeamIds, ...profile } of SAMPLE_USERS) {
    const random = createRandom(id);
    await createAccount(admin, { userId: id, email: login.email, password: TEST_PASSWORD });
    await createProfile(admin.db, id, { ...profile, favoriteTeamIds: [...favoriteTeamIds] });
    await createLogs(admin.db, id, selectGames(random, games, favoriteTeamIds, gameCount), (game) =>
      game.status === 'final' ? generateLogContent(random) : {},
    );
  }
  for (const friendId of ['tom', 'ines']) {
    await createFollow(admin.db, 'maya', friendId);
    await createFollow(admin.db, friendId, 'maya');
  }

  const sharedGame = games.findLast((game) => game.status === 'final');
  if (!sharedGame) return;
  await createLogs(admin.db, 'tom', [sharedGame], () => ({ taggedUserIds: ['maya'], rating: 5 }));
  await createLogs(admin.db, 'maya', [sharedGame], () => ({
    taggedUserIds: ['tom'],
    note: 'Tom finally made the trip.',
  }));
  const comment = {
    logId: getLogId('maya', sharedGame.id),
    logOwnerId: 'maya',
    userId: 'ines',
    body: 'Save me a seat next time!',
  };
  await admin.db.collection('comments').add({ ...comment, createdAt: FieldValue.serverTimestamp() });
}
