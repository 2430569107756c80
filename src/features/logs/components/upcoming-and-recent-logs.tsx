import { useDeferredValue } from 'react';

import { LogCard } from '@/components/commons/log-card';
import { Section } from '@/components/ui/section';
import { useOwnLogs } from '@/context/session-context';
import { hasGameEnded, moveToFront } from '@/entities';
import { useNow } from '@/lib/hooks/use-now';

const MAX_LOGS_PER_SECTION = 3;

export function UpcomingAndRecentLogs({ onOpenLog }: { onOpenLog(logId: string): void }) {
  const logs = useDeferredValue(useOwnLogs().logs);
  const now = useNow();
  const sections = [
    {
      title: 'Your upcoming games',
      items: logs.filter(({ log, game }) => log.status === 'going' && !hasGameEnded(game, now)).reverse(),
    },
    { title: 'Your recent games', items: logs.filter(({ log }) => log.status === 'attended') },
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <Section key={title} title={title}>
        {moveToFront(items, ({ isPending }) => isPending === true)
          .slice(0, MAX_LOGS_PER_SECTION)
          .map((logged) => (
            <LogCard key={logged.log.id} logged={logged} onOpenLog={onOpenLog} />
          ))}
      </Section>
    ));
}
