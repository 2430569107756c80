import { useState } from 'react';

import { useCatalogue } from '@/context/catalogue-context';
import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import {
  applyLogEdit,
  createDefaultLogContent,
  createEmptyLogContent,
  createLogContentSchema,
  createManualGameId,
  createManualGameSchema,
  getDeviceTimeZone,
  getLogId,
  getMatchupKey,
  resolveGame,
  toDeviceDate,
  toLogContent,
  toManualGameValues,
  type Game,
  type LocalDate,
  type LogContent,
  type LogStatus,
  type ManualGameValues,
} from '@/entities';
import { useForm } from '@/lib/hooks/use-form';

export type ManualGameDefaults = Partial<
  Pick<ManualGameValues, 'sport' | 'date' | 'venue' | 'homeTeam' | 'awayTeam'>
>;
export type LogFormValues = LogContent & { newPhotoUris: string[] };
export type LogEditorState = ReturnType<typeof useLogEditor>;

function createManualGameValues({
  sport = 'other',
  date = toDeviceDate(Date.now()),
  venue = '',
  homeTeam = '',
  awayTeam = '',
}: ManualGameDefaults): ManualGameValues {
  return {
    sport,
    date,
    venue,
    homeTeam,
    awayTeam,
    city: '',
    country: '',
    time: '',
    homeScore: '',
    awayScore: '',
  };
}

function getDefaultStatus(date: LocalDate): LogStatus {
  return date > toDeviceDate(Date.now()) ? 'going' : 'attended';
}

/** State of the log form. Without `game`, the form also creates a manual game. */
export function useLogEditor(game: Game | undefined, manualDefaults: ManualGameDefaults = {}) {
  const { userId, logStore } = useSession();
  const { reference } = useCatalogue();
  const { requestConfirmation } = useFeedback();
  const manualGame = game?.source === 'manual' ? game : undefined;
  const providerGame = game?.source === 'provider' ? game : undefined;
  const [gameId] = useState(() => game?.id ?? createManualGameId(userId));
  const [existingContent] = useState(() => {
    const { rejectedByGameId, logsByGameId } = logStore.state.getState();
    const storedLog = logsByGameId.get(gameId)?.log;
    const rejectedEdit = rejectedByGameId.get(gameId)?.edit;
    return rejectedEdit ? applyLogEdit(storedLog, rejectedEdit) : storedLog;
  });

  const gameForm = useForm(() => {
    if (manualGame) return toManualGameValues(manualGame, reference);
    const [latest] = logStore.state.getState().logs;
    const sport = manualDefaults.sport ?? (latest && resolveGame(latest.game, reference).league.sport);
    return createManualGameValues({ ...manualDefaults, sport });
  });
  const logForm = useForm((): LogFormValues => {
    const defaultContent = game
      ? createDefaultLogContent(game, Date.now())
      : createEmptyLogContent(getDefaultStatus(gameForm.values.date));
    return { ...toLogContent(existingContent ?? defaultContent), newPhotoUris: [] };
  });

  function setGameDate(date: LocalDate): void {
    gameForm.setValue('date', date);
    logForm.setValue('status', getDefaultStatus(date));
  }

  /** A doubleheader has the same teams on one date, so a repeat needs a confirmation and is not an error. */
  async function confirmIfRepeated(newGame: Game): Promise<boolean> {
    const matchupKey = getMatchupKey(newGame);
    const isRepeated = logStore.state
      .getState()
      .logs.some((logged) => logged.game.id !== newGame.id && getMatchupKey(logged.game) === matchupKey);
    const message = 'You already have a log of these teams on this date. Both would count in your passport.';
    return (
      !isRepeated ||
      requestConfirmation({
        title: 'Log this game again?',
        message,
        confirmLabel: 'Save anyway',
        isDestructive: false,
      })
    );
  }

  function saveLog(onSaved: (logId: string) => void): Promise<void> {
    const now = Date.now();
    const submitLog = (validGame: Game) =>
      logForm.submitForm(createLogContentSchema(validGame, now), async (content) => {
        if (!game && !(await confirmIfRepeated(validGame))) return;
        await logStore.saveLogs([
          {
            game: validGame,
            content,
            baseContent: existingContent,
            photoSources: logForm.values.newPhotoUris.map((pickedUri) => ({ pickedUri })),
          },
        ]);
        onSaved(getLogId(userId, gameId));
      });
    if (providerGame) return submitLog(providerGame);

    const defaultTimeZone = manualGame?.timeZone ?? getDeviceTimeZone();
    return gameForm.submitForm(
      createManualGameSchema({
        gameId,
        ownerId: userId,
        reference,
        defaultTimeZone,
        now,
        isUpcoming: logForm.values.status === 'going',
      }),
      submitLog,
    );
  }

  return {
    providerGame,
    gameForm,
    logForm,
    isEditing: existingContent !== undefined,
    isDirty: gameForm.isDirty || logForm.isDirty,
    setGameDate,
    saveLog,
  };
}
