import { isDefined, type SuggestionGroup } from '@/entities';

/** The game ids of each group, in the order in which the groups first appeared. */
export type GroupLayout = readonly string[][];

/** Appends the groups that have no game in `layout` yet. Returns `layout` itself if there are none. */
export function extendLayout(layout: GroupLayout, groups: readonly SuggestionGroup[]): GroupLayout {
  const knownIds = new Set(layout.flat());
  const newGroups = groups
    .map((group) => group.map(({ game }) => game.id))
    .filter((ids) => !ids.some((id) => knownIds.has(id)));
  return newGroups.length > 0 ? [...layout, ...newGroups] : layout;
}

/** Orders `groups` by `layout`. While `isScanning`, a group does not gain or reorder members, so no card moves. */
export function applyLayout(
  layout: GroupLayout,
  groups: readonly SuggestionGroup[],
  isScanning: boolean,
): SuggestionGroup[] {
  if (isScanning) {
    const suggestionsByGameId = new Map(groups.flat().map((suggestion) => [suggestion.game.id, suggestion]));
    return layout
      .map((ids) => ids.map((id) => suggestionsByGameId.get(id)).filter(isDefined))
      .filter((group) => group.length > 0);
  }
  const indexesByGameId = new Map(layout.flatMap((ids, index) => ids.map((id) => [id, index] as const)));
  const getIndex = (group: SuggestionGroup) =>
    Math.min(...group.map(({ game }) => indexesByGameId.get(game.id) ?? layout.length));
  return [...groups].sort((left, right) => getIndex(left) - getIndex(right));
}
