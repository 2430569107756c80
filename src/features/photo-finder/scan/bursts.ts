import type { RollPhoto } from '@/api/repositories/interfaces';
import { HOUR_MS } from '@/entities';

const MAX_GAP_MS = HOUR_MS;
const MAX_SPAN_MS = 3 * HOUR_MS;

/** Photos taken close together in time, and therefore probably at one location. */
export interface Burst {
  /** The middle photo, which is read first to predict whether the others match. */
  sample: RollPhoto;
  others: RollPhoto[];
}

/** Partitions `photos` into bursts, newest first. */
export function groupIntoBursts(photos: readonly RollPhoto[]): Burst[] {
  const groups: RollPhoto[][] = [];
  let groupStartAt = Infinity;
  let previousTakenAt = Infinity;
  for (const photo of [...photos].sort((left, right) => right.takenAt - left.takenAt)) {
    if (previousTakenAt - photo.takenAt > MAX_GAP_MS || groupStartAt - photo.takenAt > MAX_SPAN_MS) {
      groups.push([]);
      groupStartAt = photo.takenAt;
    }
    groups.at(-1)?.push(photo);
    previousTakenAt = photo.takenAt;
  }
  return groups.flatMap((others) => {
    const [sample] = others.splice(Math.floor(others.length / 2), 1);
    return sample ? { sample, others } : [];
  });
}
