import { useEffect, useEffectEvent } from 'react';

import { useCatalogue } from '@/context/catalogue-context';
import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import { subtractPassport, tallyLoggedGames } from '@/entities';
import { useStore } from '@/lib/hooks/use-store';
import type { SaveEvent } from '@/lib/logs/log-store';

import { StampBanner } from '../components/stamp-banner';

/** Lets the screen transition that follows a save finish first. */
const BANNER_DELAY_MS = 350;

/** After each save, shows one banner with the games, stamps and accolades that it added. */
export function useStampBanner(onOpenPassport: () => void): void {
  const { reference, isLoaded } = useCatalogue();
  const { setBanner } = useFeedback();
  const lastSave = useStore(useSession().logStore.lastSave);

  const showBanner = useEffectEvent(({ previousLogs, currentLogs }: SaveEvent) => {
    if (!isLoaded) return;
    const passport = tallyLoggedGames(currentLogs, reference);
    const gains = subtractPassport(passport, tallyLoggedGames(previousLogs, reference));
    if (gains.games.length === 0 && gains.accolades.length === 0) return;
    setBanner(
      <StampBanner
        passport={passport}
        gains={gains}
        reference={reference}
        onOpen={onOpenPassport}
        onDismiss={() => setBanner(undefined)}
      />,
    );
  });

  useEffect(() => {
    if (!lastSave) return;
    const timer = setTimeout(() => showBanner(lastSave), BANNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setBanner(undefined);
    };
  }, [lastSave, setBanner]);
}
