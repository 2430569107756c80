import { expect, test } from '@jest/globals';

import { applyLogEdit, combineLogEdits, createEmptyLogContent, createLogEdit } from '@/entities';

function buildContent(overrides = {}) {
  return { ...createEmptyLogContent('attended'), ...overrides };
}

test('an edit keeps the fields and photos that it did not touch', () => {
  const edit = createLogEdit(buildContent(), buildContent({ rating: 4, photoIds: ['b'] }));
  expect(applyLogEdit(buildContent({ note: 'Newer', photoIds: ['a'] }), edit)).toEqual(
    buildContent({ note: 'Newer', rating: 4, photoIds: ['a', 'b'] }),
  );
});

test('a value that was added and then cleared stays cleared if the first edit was already stored', () => {
  const first = buildContent({ note: 'Typo', photoIds: ['a'] });
  const edit = combineLogEdits(createLogEdit(buildContent(), first), createLogEdit(first, buildContent()));
  expect(applyLogEdit(first, edit)).toEqual(buildContent());
});
