import { expect } from '@playwright/test';

import { createFollow } from '../../dev/tools/admin';
import { admin, createTestUser } from '../support/users';
import { AWAY_GAME, BASEBALL_GAMES, FUTURE_GAME, HOME_GAME, LATER_GAMES } from './support/catalogue';
import { createUserWithLogs, listUserDocuments, test } from './support/fixtures';
import { saveLog, readDeviceStorage } from './support/flows';

const PRIVATE_MESSAGE = 'These games are for followers only';

async function createFollower(followee) {
  const follower = await createTestUser();
  await createFollow(admin.db, follower.id, followee.id);
  return follower;
}

test('a Followers-only profile shows no logs until its owner approves the follow', async ({ openApp }) => {
  const owner = await createUserWithLogs([HOME_GAME], { privacy: 'followers' });
  const viewer = await createTestUser();
  const ownerApp = await openApp(owner);
  const viewerApp = await openApp(viewer, { path: `/fans/${owner.id}` });
  await viewerApp.expectText(PRIVATE_MESSAGE);
  await viewerApp.pressButton('Follow');
  await viewerApp.expectButtons('Cancel request');
  await viewerApp.expectNoText('Boston Celtics');

  await ownerApp.pressButton('Notifications, unread');
  await ownerApp.pressButton(/asked to follow you/);
  await ownerApp.pressButton(`Approve ${viewer.displayName}`);
  await ownerApp.expectText('No follow requests');
  await viewerApp.page.reload();
  await viewerApp.expectText('Boston Celtics');
});

test('a removed follower loses access', async ({ openApp }) => {
  const owner = await createUserWithLogs([HOME_GAME], { privacy: 'followers' });
  const follower = await createFollower(owner);
  const ownerApp = await openApp(owner, { path: '/connections/followers' });
  await ownerApp.pressButton(`Remove ${follower.displayName}`);
  await ownerApp.pressButton('Remove follower');
  await ownerApp.expectText('No followers yet');

  const followerApp = await openApp(follower, { path: `/logs/${owner.id}_home` });
  await followerApp.expectText("This log isn't available");
});

test('a tagged followee gets a notification that opens the log', async ({ openApp }) => {
  const [owner, friend] = [await createTestUser({ privacy: 'followers' }), await createTestUser()];
  await createFollow(admin.db, owner.id, friend.id);
  const friendApp = await openApp(friend, { path: '/notifications' });
  const ownerApp = await openApp(owner, { path: '/games/home/log' });
  await ownerApp.pressButton('Tag people');
  await ownerApp.toggleCheckbox(new RegExp(friend.displayName));
  await ownerApp.pressButton(/^Done/);
  await saveLog(ownerApp);

  await friendApp.pressButton(/tagged you at a game .*New$/);
  await friendApp.expectText('Dallas Mavericks');
});

test('a tagged fan can remove the tag from their own view', async ({ openApp }) => {
  const friend = await createTestUser();
  await createUserWithLogs([HOME_GAME], { content: { taggedUserIds: [friend.id] } });
  const app = await openApp(friend, { path: '/tagged' });
  await app.pressButton(/Dallas Mavericks/);
  await app.pressButton('Remove tag');
  await app.expectNoText('With');
  await app.pressButton('Back');
  await app.expectText('No tagged games');
});

test('following a fan found by name fills the feed, newest game first', async ({ openApp }) => {
  const friend = await createUserWithLogs([AWAY_GAME, FUTURE_GAME, HOME_GAME], {
    displayName: 'Zoë Ångström',
  });
  const app = await openApp(await createTestUser());
  await app.pressButton('Find people');
  await app.fillField('Search by handle or name', ' ANGSTR');
  await app.pressButton(`Zoë Ångström @${friend.handle}`);
  await app.pressButton('Follow');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getByRole('button', /^NBA/)).toHaveText([/Going/, /17 Jun 2024/, /5 Nov 2023/]);
});

test('the feed loads further pages on scroll', async ({ openApp }) => {
  const app = await openApp(await createFollower(await createUserWithLogs(BASEBALL_GAMES)));
  await app.getText('Mon 22 May 2023').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    expect(await app.getText('Mon 1 May 2023').count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 20_000 });
});

test('a feed full of upcoming games can skip to the played ones', async ({ openApp }) => {
  const app = await openApp(await createFollower(await createUserWithLogs([...LATER_GAMES, HOME_GAME])));
  await app.selectOption('Already played');
  await expect(app.getByRole('button', /^NBA/)).toHaveText([/17 Jun 2024/]);
});

test('a game shows which followed fans are going', async ({ openApp }) => {
  const friend = await createUserWithLogs([FUTURE_GAME]);
  const app = await openApp(await createFollower(friend), { path: '/games/future/log' });
  await app.expectButtons(`${friend.displayName} Going`);
});

async function postCommentAsStranger(openApp, body) {
  const owner = await createUserWithLogs([HOME_GAME]);
  const author = await createTestUser();
  const authorApp = await openApp(author, { path: `/logs/${owner.id}_home` });
  await authorApp.fillField('Add a comment', body);
  await authorApp.pressButton('Post');
  await authorApp.expectButtons('Delete comment');
  return { owner, author, authorApp };
}

async function deleteOnlyComment(app) {
  await app.pressButton('Delete comment');
  await app.pressButton('Delete');
  await app.expectText('No comments yet.');
}

test("a log's owner is notified of a comment and can delete it", async ({ openApp }) => {
  const { owner } = await postCommentAsStranger(openApp, '<b>Great</b> seats');
  const app = await openApp(owner, { path: '/notifications' });
  await app.pressButton(/commented on your log/);
  await app.expectText('<b>Great</b> seats');
  await deleteOnlyComment(app);
});

test('an author can delete their comment', async ({ openApp }) => {
  const { author, authorApp } = await postCommentAsStranger(openApp, 'Wrong game');
  await deleteOnlyComment(authorApp);
  expect(await listUserDocuments('comments', author.id)).toEqual([]);
});

test("deleting an account removes its comment from another fan's log", async ({ openApp }) => {
  const { owner, author, authorApp } = await postCommentAsStranger(openApp, 'Goodbye');
  await authorApp.page.goto('/settings/delete-account');
  await authorApp.enterEmailedCode(author.email);
  await authorApp.pressButton('Confirm');
  await authorApp.pressButton('Delete my account for good');
  await authorApp.expectText('Sign in or join');
  await expect.poll(() => listUserDocuments('handles', author.id)).toEqual([]);
  expect(await readDeviceStorage(authorApp)).not.toContain(author.id);

  const ownerApp = await openApp(owner, { path: `/logs/${owner.id}_home` });
  await ownerApp.expectText('No comments yet.');
});
