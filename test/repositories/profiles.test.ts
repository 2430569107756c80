import { afterAll, expect, test } from '@jest/globals';

import { closeClients, createIsolatedProject, createSignedInClient } from '../support/backend';

const project = createIsolatedProject();
afterAll(closeClients);

function saveHandle({ profiles, userId }, handle) {
  return profiles.saveProfile(userId, {
    handle,
    displayName: 'Ann',
    favoriteTeamIds: [],
    privacy: 'followers',
  });
}

test('one of several concurrent claims wins a handle', async () => {
  const clients = await Promise.all([1, 2, 3].map(() => createSignedInClient(project, null)));
  const results = await Promise.allSettled(clients.map((client) => saveHandle(client, 'contested')));
  expect(results.map((result) => result.reason?.code ?? 'saved').sort()).toEqual([
    'handle-taken',
    'handle-taken',
    'saved',
  ]);
});

test('changing a handle frees the previous one', async () => {
  await saveHandle(await createSignedInClient(project, { handle: 'before' }), 'after');
  await expect(saveHandle(await createSignedInClient(project, null), 'before')).resolves.toMatchObject({
    handle: 'before',
  });
});

test('a handle shaped like a reserved document id can be saved and found', async () => {
  const client = await createSignedInClient(project, null);
  await saveHandle(client, '__zed__');
  expect(await client.profiles.searchUsers('@__ZED__')).toMatchObject([{ id: client.userId }]);
});
