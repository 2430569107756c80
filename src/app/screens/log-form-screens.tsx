import Search from 'lucide-react-native/icons/search';

import { GameScreenSkeleton } from '@/components/commons/loading';
import { ManualEntryLink } from '@/components/commons/require-catalogue';
import { AsyncContent, EmptyState } from '@/components/commons/states';
import type { Game } from '@/entities';
import { LogEditor, useGameById, useLogEditor, type ManualGameDefaults } from '@/features/logs';
import { TagsField } from '@/features/people';
import { FriendsAtGame } from '@/features/timeline';

import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useLinks } from '../navigation/use-links';
import { StackFrame } from '../screen-frame';

interface EditorScreenProps extends Pick<ScreenProps<'LogForm' | 'ManualEntry'>, 'navigation'> {
  game?: Game;
  manualDefaults?: ManualGameDefaults;
}

function EditorScreen({ game, manualDefaults, navigation }: EditorScreenProps) {
  const { openLog } = useLinks();
  const editor = useLogEditor(game, manualDefaults);
  const disableGuard = useDiscardGuard(editor.isDirty);
  const { logForm, providerGame } = editor;
  const newLogTitle = providerGame ? 'Log this game' : 'Enter a game';

  function handleSaved(logId: string): void {
    if (!navigation.isFocused()) return;
    disableGuard();
    const wasOpenedFromDetail = editor.isEditing && navigation.getState().routes.at(-2)?.name === 'LogDetail';
    if (wasOpenedFromDetail) navigation.popTo('LogDetail', { logId });
    else navigation.replace('LogDetail', { logId });
  }

  return (
    <StackFrame title={editor.isEditing ? 'Edit log' : newLogTitle}>
      <LogEditor editor={editor} onSaved={handleSaved}>
        {providerGame && (
          <>
            <TagsField
              selectedIds={logForm.values.taggedUserIds}
              onChange={(userIds) => logForm.setValue('taggedUserIds', userIds)}
            />
            <FriendsAtGame gameId={providerGame.id} onOpenLog={openLog} />
          </>
        )}
      </LogEditor>
    </StackFrame>
  );
}

export function LogFormScreen({ route, navigation }: ScreenProps<'LogForm'>) {
  const game = useGameById(route.params.gameId);
  if (game.data) return <EditorScreen key={game.data.id} game={game.data} navigation={navigation} />;
  const manualEntryLink = <ManualEntryLink onPress={() => navigation.replace('ManualEntry')} />;
  return (
    <StackFrame title="Log this game">
      <AsyncContent result={game} placeholder={<GameScreenSkeleton />} errorAction={manualEntryLink}>
        {() => (
          <EmptyState icon={Search} title="This game isn't in the catalogue">
            {manualEntryLink}
          </EmptyState>
        )}
      </AsyncContent>
    </StackFrame>
  );
}

export function ManualEntryScreen({ route, navigation }: ScreenProps<'ManualEntry'>) {
  return <EditorScreen manualDefaults={route.params} navigation={navigation} />;
}
