export { FeedList, FriendsAtGame, TaggedLogList, UserLogList } from './components/timeline-lists';
