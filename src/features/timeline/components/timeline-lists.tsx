import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/commons/badges';
import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { LinkRow } from '@/components/ui/rows';
import { RowSection } from '@/components/ui/section';
import { useFolloweeIds } from '@/context/user-queries';

import { TimelineList, type TimelineLinks } from './timeline-list';
import { useFeed, useFolloweeLogsOfGame, useTaggedLogs, useUserLogs } from '../hooks/use-timelines';

const MAX_UNFILTERED_UPCOMING_COUNT = 3;
const FEED_FILTER_OPTIONS = [
  { value: false, label: 'All games' },
  { value: true, label: 'Already played' },
];
const PREVIEW_FRIEND_COUNT = 3;

export function FeedList({
  onFindPeople,
  onLogGame,
  ...links
}: TimelineLinks & { onFindPeople(): void; onLogGame(): void }) {
  const [excludesUpcoming, setExcludesUpcoming] = useState(false);
  const timeline = useFeed(excludesUpcoming);
  // One season ticket logged as Going would otherwise push every played game far down the list.
  const hasManyUpcoming = timeline.data?.[MAX_UNFILTERED_UPCOMING_COUNT]?.log.status === 'going';
  const filter = (
    <ChipGroup
      label="Games to show"
      options={FEED_FILTER_OPTIONS}
      value={excludesUpcoming}
      onChange={setExcludesUpcoming}
    />
  );
  const hasFollowees = Boolean(useFolloweeIds().data?.length);
  const emptyState = (
    <EmptyState
      icon={Users}
      title={hasFollowees ? "Your friends haven't logged a game yet" : 'Follow fans to see their games'}
      hint="The games they went to, and the ones they're going to, show up here."
    >
      <Button label="Find people" onPress={onFindPeople} />
      <Button variant="link" label="Log a game of your own" onPress={onLogGame} />
    </EmptyState>
  );
  return (
    <TimelineList
      timeline={timeline}
      header={hasManyUpcoming || excludesUpcoming ? filter : undefined}
      emptyState={emptyState}
      {...links}
    />
  );
}

export function UserLogList({ userId, ...props }: TimelineLinks & { userId: string; header: ReactElement }) {
  return (
    <TimelineList
      timeline={useUserLogs(userId)}
      emptyState={<EmptyState icon={Ticket} title="No games logged yet" />}
      {...props}
    />
  );
}

export function TaggedLogList(links: TimelineLinks) {
  const emptyState = (
    <EmptyState
      icon={Tag}
      title="No tagged games"
      hint="When a friend tags you at a game, it shows up here."
    />
  );
  return <TimelineList timeline={useTaggedLogs()} emptyState={emptyState} {...links} />;
}

export function FriendsAtGame({
  gameId,
  excludedLogId,
  onOpenLog,
}: {
  gameId: string;
  excludedLogId?: string;
  onOpenLog(logId: string): void;
}) {
  const items = useFolloweeLogsOfGame(gameId)?.filter(({ log }) => log.id !== excludedLogId);
  if (!items?.length) return null;
  return (
    <RowSection title="Friends’ logs of this game" previewCount={PREVIEW_FRIEND_COUNT}>
      {items.map(({ log, author }) => (
        <LinkRow
          key={log.id}
          leading={<Avatar user={author} />}
          title={author.displayName}
          value={log.status === 'going' ? 'Going' : 'Went'}
          onPress={() => onOpenLog(log.id)}
        />
      ))}
    </RowSection>
  );
}
