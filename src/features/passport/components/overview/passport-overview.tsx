import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import type { AsyncStatus } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import type { PassportFilter, User } from '@/entities';
import { formatCount } from '@/lib/format';

import { AccoladeShelf } from './accolade-shelf';
import { HighlightSections } from './highlight-sections';
import { PassportCover } from './passport-cover';
import { PassportFilters } from './passport-filters';
import { StampBookSection } from './stamp-book-section';
import type { PassportData } from '../../hooks/use-passport';
import type { PassportLinks } from '../../links';

interface FirstGameActions {
  onLogGame(): void;
  onOpenFinder(): void;
}

function FirstGamePrompt({ onLogGame, onOpenFinder }: FirstGameActions) {
  return (
    <View className="gap-2">
      <Text variant="emphasis" className="pb-1 text-center">
        Your first stamp is waiting
      </Text>
      <Button label="Log your first game" onPress={onLogGame} />
      <Button variant="outline" icon={Images} label="Find games in your photos" onPress={onOpenFinder} />
    </View>
  );
}

function PendingBoxScoresNotice({ gameCount, error, refetch }: AsyncStatus & { gameCount: number }) {
  const subject = `stats from ${formatCount(gameCount, 'game')}`;
  if (!error) return <Notice icon={Info} message={`Loading player ${subject}…`} />;
  return (
    <Notice icon={Info} message={`Player ${subject} haven't loaded yet.`}>
      <Button variant="outline" label="Try again" onPress={refetch} />
    </Notice>
  );
}

interface PassportOverviewProps {
  user: User;
  data: PassportData;
  /** The state of the download of any box scores that `data` lacks. */
  download: AsyncStatus;
  filter: PassportFilter;
  onChangeFilter(filter: PassportFilter): void;
  getLinks(filter: PassportFilter): PassportLinks;
  /** Absent on another user's passport. */
  firstGameActions?: FirstGameActions;
}

export function PassportOverview({
  user,
  data,
  download,
  filter,
  onChangeFilter,
  getLinks,
  firstGameActions,
}: PassportOverviewProps) {
  const { reference } = useCatalogue();
  // The sections below the first screenful render in a second, interruptible pass.
  const isFirstRenderDone = useDeferredValue(true, false);
  const { allTime, privateGameCount, pendingBoxScoreCount } = data;
  const hasGames = allTime.games.length > 0;
  const defaultLeagueId =
    allTime.games.at(-1)?.league.id ?? reference.teamsById.get(user.favoriteTeamIds[0] ?? '')?.leagueId;

  return (
    <ScrollBody>
      <PassportCover user={user} data={data} links={getLinks(filter)} />
      {privateGameCount > 0 && (
        <Notice
          icon={Info}
          message={`Not shown: ${formatCount(privateGameCount, 'private game')} that ${user.displayName} entered manually.`}
        />
      )}
      {hasGames ? (
        <PassportFilters games={allTime.games} filter={filter} onChange={onChangeFilter} />
      ) : (
        firstGameActions && <FirstGamePrompt {...firstGameActions} />
      )}
      {isFirstRenderDone && (
        <>
          <StampBookSection
            key={filter.leagueId}
            initialPageId={filter.leagueId}
            stampBook={allTime.stampBook}
            defaultLeagueId={defaultLeagueId}
            links={getLinks({})}
          />
          {hasGames && (
            <AccoladeShelf passport={allTime} privateGameCount={privateGameCount} links={getLinks({})} />
          )}
          {pendingBoxScoreCount > 0 && (
            <PendingBoxScoresNotice gameCount={pendingBoxScoreCount} {...download} />
          )}
          <HighlightSections passport={data.filtered} links={getLinks(filter)} />
        </>
      )}
    </ScrollBody>
  );
}
