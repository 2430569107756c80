export const AUTHOR_IDS = Array.from({ length: 30 }, (_, index) => `author${index}`);

/** The arguments, after `db`, with which the user `owner` calls each export of queries.ts. */
export const QUERY_ARGUMENTS = {
  buildOwnLogsQuery: ['owner'],
  buildChangedLogsQuery: ['owner', { updatedAt: 1, id: 'a' }, 20],
  buildTimelineQuery: [AUTHOR_IDS, { startAt: 1, id: 'a' }, 20],
  buildTaggedLogsQuery: ['owner', { startAt: 1, id: 'a' }, 20],
  buildGameLogsQuery: ['past', AUTHOR_IDS],
  buildSpecialLogsQuery: ['stranger'],
  buildGameListsQuery: ['stranger'],
  buildAccoladesQuery: ['stranger'],
  buildUserSearchQuery: ['a'],
  buildFollowersQuery: ['owner'],
  buildCommentsQuery: [{ id: 'stranger_past', createdAt: 1 }, undefined, 20],
  buildNotificationsQuery: ['owner'],
  buildUnreadNotificationsQuery: ['owner', 1],
};
