import { useTransition, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardsSkeleton, Spinner } from '@/components/commons/loading';
import { LogCard } from '@/components/commons/log-card';
import { AsyncContent } from '@/components/commons/states';
import { UserRow } from '@/components/commons/user-row';
import { Button } from '@/components/ui/button';
import { ListBody } from '@/components/ui/scrolling';
import { useIsOnline } from '@/context/services-context';

import type { Timeline } from '../hooks/use-timelines';

export interface TimelineLinks {
  onOpenLog(logId: string): void;
  /** If absent, cards do not show their author. */
  onOpenUser?(userId: string): void;
}

interface TimelineListProps extends TimelineLinks {
  timeline: Timeline;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function TimelineList({ timeline, header, emptyState, onOpenLog, onOpenUser }: TimelineListProps) {
  const [isRefreshing, startRefresh] = useTransition();
  const canLoadMore = useIsOnline() && !timeline.error;
  const nextPageStatus = timeline.isFetching ? (
    <Spinner />
  ) : (
    <Button variant="link" label="Load more" onPress={timeline.loadMore} />
  );

  return (
    <ListBody
      isSpaced
      data={timeline.data}
      keyExtractor={({ log }) => log.id}
      refreshing={isRefreshing}
      onRefresh={() => startRefresh(timeline.refetch)}
      onEndReached={canLoadMore ? timeline.loadMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AsyncContent result={timeline} placeholder={<CardsSkeleton />}>
          {() => emptyState}
        </AsyncContent>
      }
      ListFooterComponent={timeline.hasNextPage ? nextPageStatus : null}
      renderItem={({ item }) => (
        <LogCard
          logged={item}
          onOpenLog={onOpenLog}
          header={
            onOpenUser && (
              <View className="px-4">
                <UserRow user={item.author} onOpenUser={onOpenUser} />
              </View>
            )
          }
        />
      )}
    />
  );
}
