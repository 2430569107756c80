import { createHash } from 'node:crypto';

import { getAccoladeKey, type Accolade } from '@/entities';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import type { TallyState } from './tally-state';

/** A key can contain user-typed text. It is hashed unless it is already a short, valid document id. */
function getAccoladeId(userId: string, accolade: Accolade): string {
  const key = getAccoladeKey(accolade);
  return `${userId}_${/^[\w.-]{1,200}$/.test(key) ? key : createHash('sha256').update(key).digest('hex')}`;
}

/** Adds a write to `batch` for each accolade that differs from `storedById`, and returns the new `accoladesById`. */
export function addAccoladeWrites(
  db: Firestore,
  batch: WriteBatch,
  userId: string,
  accolades: Accolade[],
  storedById: TallyState['accoladesById'],
): TallyState['accoladesById'] {
  const currentById: TallyState['accoladesById'] = {};
  for (const accolade of accolades) {
    const id = getAccoladeId(userId, accolade);
    currentById[id] = JSON.stringify(accolade);
    if (currentById[id] !== storedById[id]) {
      batch.set(db.collection('accolades').doc(id), { ...accolade, userId });
    }
  }
  for (const id of Object.keys(storedById)) {
    if (!(id in currentById)) batch.delete(db.collection('accolades').doc(id));
  }
  return currentById;
}
