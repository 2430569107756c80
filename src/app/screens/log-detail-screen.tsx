import Pencil from 'lucide-react-native/icons/pencil';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { GameScreenSkeleton } from '@/components/commons/loading';
import { AsyncContent, EmptyState } from '@/components/commons/states';
import { UserRow } from '@/components/commons/user-row';
import { Button, IconButton } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scrolling';
import { useFeedback } from '@/context/feedback-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { useUserById } from '@/context/user-queries';
import { parseLogId, type Game } from '@/entities';
import { CommentBox, CommentThread, useCommentDraft } from '@/features/comments';
import { LogPrompts, LogSummary, useLogActions, useLogById } from '@/features/logs';
import { BoxScoreSection, useDeletionWarning } from '@/features/passport';
import { TaggedPeople } from '@/features/people';
import { FriendsAtGame } from '@/features/timeline';
import type { OwnLog } from '@/lib/logs/own-logs';

import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useLinks } from '../navigation/use-links';
import { useOpenGame } from '../navigation/use-open-game';
import { StackFrame } from '../screen-frame';

const TITLE = 'Game log';

function LogAuthor({ userId }: { userId: string }) {
  const { openUser } = useLinks();
  const { data: author } = useUserById(userId);
  return author && <UserRow user={author} onOpenUser={openUser} />;
}

function OwnLogButton({ game }: { game: Game }) {
  const openGame = useOpenGame();
  const label = useOwnLogs().logsByGameId.has(game.id) ? 'View your log' : 'Log this game too';
  return <Button variant="outline" label={label} onPress={() => openGame(game)} />;
}

function LogDetail({ logged, onDeleted }: { logged: OwnLog; onDeleted(): void }) {
  const { log, game } = logged;
  const isOwn = useSession().userId === log.userId;
  const { openLog, openUser, editLog } = useLinks();
  const { requestConfirmation } = useFeedback();
  const { deleteLog } = useLogActions();
  const describeDeletion = useDeletionWarning();
  const draft = useCommentDraft(log);
  const disableGuard = useDiscardGuard(draft.isDirty);
  const scrollRef = useRef<ScrollView>(null);
  // The sections that need requests render in a second pass, so that the saved log appears first.
  const isFirstRenderDone = useDeferredValue(true, false);

  async function confirmDeletion(): Promise<void> {
    const confirmation = {
      title: 'Delete this log?',
      message: describeDeletion(log),
      confirmLabel: 'Delete',
    };
    if (!(await requestConfirmation(confirmation))) return;
    disableGuard();
    onDeleted();
    await deleteLog(game);
  }

  const ownerActions = (
    <>
      <IconButton icon={Pencil} label="Edit log" onPress={() => editLog(game.id)} />
      <IconButton icon={Trash} label="Delete log" onPress={confirmDeletion} />
    </>
  );

  return (
    <StackFrame title={TITLE} actions={isOwn && ownerActions}>
      <ScrollBody ref={scrollRef}>
        {isOwn ? <LogPrompts onlyGameId={game.id} onEditLog={editLog} /> : <LogAuthor userId={log.userId} />}
        <LogSummary logged={logged} />
        {!isOwn && <OwnLogButton game={game} />}
        {game.source === 'provider' && isFirstRenderDone && (
          <>
            <TaggedPeople log={log} onOpenUser={openUser} />
            <FriendsAtGame gameId={game.id} excludedLogId={log.id} onOpenLog={openLog} />
            {game.status === 'final' && <BoxScoreSection game={game} />}
            <CommentThread log={log} onOpenUser={openUser} />
          </>
        )}
      </ScrollBody>
      {game.source === 'provider' && (
        <CommentBox
          draft={draft}
          onPosted={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
        />
      )}
    </StackFrame>
  );
}

/** A new log that the server refused is not among the user's logs, but it can still be fixed from here. */
function MissingLog({ logId }: { logId: string }) {
  const { editLog } = useLinks();
  const { userId } = useSession();
  const { rejectedByGameId } = useOwnLogs();
  const { userId: ownerId, gameId } = parseLogId(logId);
  if (ownerId !== userId || !rejectedByGameId.has(gameId)) {
    return (
      <EmptyState
        icon={TicketX}
        title="This log isn't available"
        hint="It was deleted, or it's only for followers."
      />
    );
  }
  return (
    <ScrollBody>
      <LogPrompts onlyGameId={gameId} onEditLog={editLog} />
    </ScrollBody>
  );
}

export function LogDetailScreen({ route, navigation }: ScreenProps<'LogDetail'>) {
  const { logId } = route.params;
  const result = useLogById(logId);
  if (result.data) {
    return <LogDetail key={logId} logged={result.data} onDeleted={() => navigation.goBack()} />;
  }
  return (
    <StackFrame title={TITLE}>
      <AsyncContent result={result} placeholder={<GameScreenSkeleton />}>
        {() => <MissingLog logId={logId} />}
      </AsyncContent>
    </StackFrame>
  );
}
