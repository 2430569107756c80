import { getChangeQueue } from '../../functions/src/passport/apply-changes';
import { refreshPassport } from '../../functions/src/passport/refresh-passport';

/** Stores what the log trigger would store for `games`, for use while triggers are disabled. */
export async function computeStoredPassport(db, userId, games) {
  const batch = db.batch();
  for (const game of games) batch.set(getChangeQueue(db, userId).doc(), { gameId: game.id });
  await batch.commit();
  await refreshPassport(db, { userId, eventId: 'seed' });
}
