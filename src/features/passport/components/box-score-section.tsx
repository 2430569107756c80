import { View } from 'react-native';

import { InlineAsyncContent } from '@/components/commons/states';
import { CollapsibleRows, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGameDetails } from '@/context/catalogue-context';
import {
  compareStats,
  STAT_COLUMNS,
  type Game,
  type PlayerLine,
  type StatColumn,
  type TeamSummary,
} from '@/entities';
import { joinWithDots, listGameSides } from '@/lib/format';

import { describeStats, StatCell, TABLE_NAME_MAX_SCALE } from './stat-cells';
import { useBoxScore } from '../hooks/use-box-score';

const PREVIEW_LINE_COUNT = 4;

function TeamTable({
  team,
  lines,
  columns,
}: {
  team: TeamSummary;
  lines: PlayerLine[];
  columns: StatColumn[];
}) {
  const teamLines = lines
    .filter((line) => line.teamId === team.id)
    .sort((left, right) => compareStats(right.stats, left.stats, columns));
  return (
    <View>
      <View className="flex-row items-center rounded-md bg-surface p-2">
        <Text variant="label" tone="strong" maxFontSizeMultiplier={TABLE_NAME_MAX_SCALE} className="flex-1">
          {team.name}
        </Text>
        {columns.map(({ key, abbreviation }) => (
          <StatCell key={key} value={abbreviation} isEmphasized />
        ))}
      </View>
      <CollapsibleRows previewCount={PREVIEW_LINE_COUNT}>
        {teamLines.map(({ playerId, playerName, stats }) => (
          <View
            key={playerId}
            accessible
            role="group"
            aria-label={joinWithDots(playerName, describeStats(stats, columns))}
            className="flex-row items-center border-b border-line p-2"
          >
            <Text
              variant="caption"
              tone="strong"
              maxFontSizeMultiplier={TABLE_NAME_MAX_SCALE}
              className="flex-1"
            >
              {playerName}
            </Text>
            {columns.map(({ key }) => (
              <StatCell key={key} value={stats[key]} />
            ))}
          </View>
        ))}
      </CollapsibleRows>
    </View>
  );
}

export function BoxScoreSection({ game }: { game: Game }) {
  const details = useGameDetails(game);
  const boxScore = useBoxScore(game.id);
  return (
    <Section title="Box score">
      <InlineAsyncContent result={boxScore} subject="The box score">
        {(lines) =>
          lines.length === 0 ? (
            <Text variant="caption">The catalogue has no box score for this game.</Text>
          ) : (
            listGameSides(details).map(({ team }) => (
              <TeamTable
                key={team.id}
                team={team}
                lines={lines}
                columns={STAT_COLUMNS[details.league.sport]}
              />
            ))
          )
        }
      </InlineAsyncContent>
    </Section>
  );
}
