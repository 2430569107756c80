import { expect, test } from '@jest/globals';

import { createSearchTokens, emailSchema, handleSchema, signInCodeSchema, toSearchToken } from '@/entities';

test('a handle is cleaned of case, spaces and a leading @', () => {
  expect(handleSchema.parse(' @Ann_92 ')).toBe('ann_92');
});

test.each(['ab', 'a'.repeat(21), 'ann lee', 'änn', 'ann/lee'])('the handle "%s" is invalid', (handle) => {
  expect(handleSchema.safeParse(handle).success).toBe(false);
});

test.each(['@ines_m', 'INES', 'inés mu', 'munoz', ' Muñoz  Ø', 'odegaard'])(
  'the query "%s" finds Inés Muñoz Ødegaard',
  (query) => {
    expect(createSearchTokens({ handle: 'ines_m', displayName: 'Inés Muñoz Ødegaard' })).toContain(
      toSearchToken(query),
    );
  },
);

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Ann@Example.COM ')).toBe('ann@example.com');
});

test.each(['ann@example.com, eve@example.com', 'ann@example.com\nBcc: eve@example.com'])(
  '%j is not one address',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test('a pasted code may contain spaces', () => {
  expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
});
