import type { CatalogueManifest, Game, PlayerLine, ProviderGame, ReferenceData } from '@/entities';

export interface CatalogueRepository {
  getManifest(): Promise<CatalogueManifest>;
  getReferenceData(): Promise<ReferenceData>;
  /** `month` is in `YYYY-MM` format. Both schedules are in chronological order. */
  getLeagueSchedule(leagueId: string, month: string): Promise<ProviderGame[]>;
  getVenueSchedule(venueId: string, year: number): Promise<ProviderGame[]>;
  /** Omits ids that do not exist. */
  getGames(gameIds: readonly string[]): Promise<Game[]>;
  getPlayerLines(gameIds: readonly string[], signal?: AbortSignal): Promise<PlayerLine[]>;
}
