import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useFeedback } from '@/context/feedback-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { buildSuggestionGroups, type Game, type GameMatch, type MatchedPhoto } from '@/entities';

import { useDismissals } from './use-dismissals';
import type { ScanState } from './use-scan';
import { applyLayout, extendLayout, type GroupLayout } from '../scan/stable-layout';

interface AcceptedSuggestion {
  game: Game;
  /** The photos that the user chose to attach. */
  photos?: MatchedPhoto[];
}

export type Suggestions = ReturnType<typeof useSuggestions>;

export function useSuggestions({ status, progress: { matches } }: ScanState) {
  const { logStore } = useSession();
  const { logsByGameId } = useOwnLogs();
  const { showError } = useFeedback();
  const { dismissedGameIds, dismissGames, restoreGames } = useDismissals();
  // A game added here keeps its card, so that the next card does not slide under the user's finger.
  const [addedGameIds, setAddedGameIds] = useState<ReadonlySet<string>>(new Set());
  const [photoSelectionMatch, setPhotoSelectionMatch] = useState<GameMatch>();
  const [storedLayout, setLayout] = useState<GroupLayout>([]);

  const groups = useMemo(() => {
    const loggedGameIds = new Set([...logsByGameId.keys()].filter((gameId) => !addedGameIds.has(gameId)));
    return dismissedGameIds ? buildSuggestionGroups(matches, { loggedGameIds, dismissedGameIds }) : [];
  }, [matches, logsByGameId, addedGameIds, dismissedGameIds]);

  const atVenueGroups = groups.filter((group) => group.some(({ isAtVenue }) => isAtVenue));
  const layout = extendLayout(storedLayout, atVenueGroups);
  if (layout !== storedLayout) setLayout(layout);

  const addition = useMutation({
    onError: showError,
    mutationFn: (accepted: AcceptedSuggestion[]) => {
      setAddedGameIds((current) => new Set([...current, ...accepted.map(({ game }) => game.id)]));
      return logStore.addGames(
        accepted.map(({ game, photos }) => ({
          game,
          photoSources: photos?.map(({ id, takenAt }) => ({ rollPhotoId: id, takenAt })),
        })),
      );
    },
  });

  return {
    foundCount: groups.flat().length,
    alreadyLoggedCount: matches.filter(({ game }) => logsByGameId.has(game.id) && !addedGameIds.has(game.id))
      .length,
    atVenueGroups: applyLayout(layout, atVenueGroups, status === 'scanning'),
    nearbySuggestions: groups.filter((group) => !group.some(({ isAtVenue }) => isAtVenue)).flat(),
    unambiguousGames: atVenueGroups
      .flat()
      .flatMap(({ game, isUnambiguous }) => (isUnambiguous && !logsByGameId.has(game.id) ? game : [])),
    dismissedGames: matches
      .map(({ game }) => game)
      .filter((game) => dismissedGameIds?.has(game.id) && !logsByGameId.has(game.id)),
    savingGameIds: addition.isPending ? addition.variables.map(({ game }) => game.id) : [],
    photoSelectionMatch,
    openPhotoSelection: setPhotoSelectionMatch,
    closePhotoSelection: () => setPhotoSelectionMatch(undefined),
    addGames: addition.mutate,
    dismissGames,
    restoreGames,
  };
}
