import { expect, test } from '@jest/globals';

import { applyLayout, extendLayout } from '@/features/photo-finder/scan/stable-layout';

function getVisibleIds(layout, idGroups, isScanning) {
  const groups = idGroups.map((ids) => ids.map((id) => ({ game: { id } })));
  return applyLayout(extendLayout(layout, groups), groups, isScanning).map((group) =>
    group.map(({ game }) => game.id),
  );
}

test('a group found later is appended, even if it is newer', () => {
  expect(getVisibleIds([['old']], [['new'], ['old']], true)).toEqual([['old'], ['new']]);
});

test('a visible group gains no member during a scan', () => {
  expect(getVisibleIds([['a']], [['b', 'a']], true)).toEqual([['a']]);
});

test('after the scan, groups are complete and keep their order', () => {
  expect(getVisibleIds([['a'], ['c']], [['c'], ['b', 'a']], false)).toEqual([['b', 'a'], ['c']]);
});
