export { ConnectionLists, ConnectionRows, type ConnectionKind } from './components/connections';
export { FollowButton } from './components/follow-button';
export { PeopleSearch } from './components/people-search';
export { TaggedPeople, TagsField } from './components/tags';
export { UserSummary } from './components/user-summary';
export { useVisibleProfile } from './hooks/use-people';
export { DeletedUserState, PrivateUserState } from './components/unavailable-states';
