import type { PlayerLine, Sport, Stats } from '@/entities';

import { createRandom, type Random } from './random';

const FIRST_NAMES =
  'Abel Bram Caspar Dario Emeka Fintan Gideon Hollis Ivo Joaquín Kofi Lazlo Matteo Nils Otis Paavo Quincy Rafe Søren Tobias Ulric Vaughn Wendell Yusuf'.split(
    ' ',
  );
const LAST_NAMES =
  'Ashgrove Bellwether Cardew Dunmore Eastlake Fairbrother Galloway Hartigan Ibáñez Jessop Kettleby Lindqvist Marchetti Northcott Okonjo Pemberton Quill Rookwood Stanhope Thackeray Underhill Vasquez-Thorne Whitlock Yardley'.split(
    ' ',
  );

/** Returns a team's score and stat totals for one game. */
const TEAM_TOTAL_GENERATORS: Record<Sport, (random: Random) => { score: number; totals: Stats }> = {
  basketball(random) {
    const score = random.nextInteger(88, 132);
    return {
      score,
      totals: { pts: score, reb: random.nextInteger(35, 55), ast: random.nextInteger(18, 32) },
    };
  },
  baseball(random) {
    const score = random.nextInteger(0, 10);
    return {
      score,
      totals: {
        rbi: score,
        h: score + random.nextInteger(2, 6),
        hr: random.nextInteger(0, Math.min(score, 3)),
      },
    };
  },
  football(random) {
    const td = random.nextInteger(1, 5);
    return {
      score: td * 7 + random.nextInteger(0, 3) * 3,
      totals: { td, yds: random.nextInteger(240, 470) },
    };
  },
  hockey(random) {
    const score = random.nextInteger(0, 6);
    return { score, totals: { goals: score, assists: random.nextInteger(score, score * 2) } };
  },
  soccer(random) {
    const score = random.pickItem([0, 0, 1, 1, 1, 2, 2, 3, 4]);
    return { score, totals: { goals: score, assists: random.nextInteger(0, score) } };
  },
  other: (random) => ({ score: random.nextInteger(0, 30), totals: {} }),
};

function generateRoster(teamId: string, playerCount: number) {
  const random = createRandom(teamId);
  return random.sampleItems(LAST_NAMES, playerCount).map((lastName, index) => ({
    teamId,
    playerId: `sample-${teamId}-${index}`,
    playerName: `${random.pickItem(FIRST_NAMES)} ${lastName}`,
  }));
}

interface TeamResultOptions {
  gameId: string;
  teamId: string;
  sport: Sport;
  playerCount: number;
}

/** Generates a team's score, with lines for invented players that add up to it. */
export function generateTeamResult(
  random: Random,
  { gameId, teamId, sport, playerCount }: TeamResultOptions,
): { score: number; lines: PlayerLine[] } {
  const { score, totals } = TEAM_TOTAL_GENERATORS[sport](random);
  const createEmptyStats = () => Object.fromEntries(Object.keys(totals).map((key) => [key, 0]));
  const lines = generateRoster(teamId, playerCount).map((player): PlayerLine => ({
    ...player,
    gameId,
    stats: createEmptyStats(),
  }));

  function creditRandomPlayer(keys: string[]): void {
    // The minimum of two draws favours the start of the roster, which produces star players.
    const line =
      lines[Math.min(random.nextInteger(0, playerCount - 1), random.nextInteger(0, playerCount - 1))];
    for (const key of keys) {
      if (line) line.stats[key] = (line.stats[key] ?? 0) + 1;
      totals[key] = (totals[key] ?? 0) - 1;
    }
  }

  while (playerCount > 0 && totals.hr) creditRandomPlayer(['hr', 'h', 'rbi']);
  for (const key of Object.keys(totals)) {
    while (playerCount > 0 && totals[key]) creditRandomPlayer([key]);
  }
  return { score, lines };
}
