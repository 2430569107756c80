import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getAccoladeKey, type Passport, type PassportDifference, type ReferenceIndex } from '@/entities';
import { formatCount, formatNumber, joinWithDots } from '@/lib/format';

import { getAccoladeTitle } from '../accolade-text';
import { AccoladeEmblem } from './artwork/accolade-emblem';
import { VenueStamp } from './artwork/venue-stamp';

const ANIMATION_DURATION_MS = 260;
const MAX_VISIBLE_ACCOLADE_COUNT = 3;

/** Reanimated skips the animation if the system's reduced-motion setting is on. */
function StampAnimation({ order, children }: { order: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        order * ANIMATION_DURATION_MS,
        withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.in(Easing.cubic) }),
      ),
    );
  }, [progress, order]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 2.4 - 1.4 * progress.get() }, { rotate: `${-20 * (1 - progress.get())}deg` }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

function formatHeadline({ games, venues }: PassportDifference, passport: Passport): string {
  const [firstGame] = games;
  if (!firstGame) return 'New accolade';
  if (games.length > 1) {
    return joinWithDots(
      `${formatCount(games.length, 'game')} added`,
      venues.length > 0 && formatCount(venues.length, 'new venue'),
    );
  }

  const title = `Game ${formatNumber(firstGame.ordinal)}`;
  const isAtSameVenue = ({ venue }: { venue: { id: string } }) => venue.id === firstGame.venue.id;
  if (venues.length === 0) {
    return joinWithDots(title, `${passport.games.filter(isAtSameVenue).length} visits here`);
  }
  const page = passport.stampBook.pages.find(
    ({ league, stamps }) => league.id === firstGame.league.id && stamps.some(isAtSameVenue),
  );
  return joinWithDots(title, 'new venue', page && `${page.visitedCount}\u00a0of\u00a0${page.stamps.length}`);
}

interface StampBannerProps {
  passport: Passport;
  gains: PassportDifference;
  reference: ReferenceIndex;
  onOpen(): void;
  onDismiss(): void;
}

export function StampBanner({ passport, gains, reference, onOpen, onDismiss }: StampBannerProps) {
  const headline = formatHeadline(gains, passport);
  const stamp = gains.venues[0] ?? passport.venues.find(({ venue }) => venue.id === gains.games[0]?.venue.id);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
    const timer = setTimeout(
      () => Promise.allSettled([impactAsync(ImpactFeedbackStyle.Heavy)]),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [headline]);

  function handleOpen(): void {
    onDismiss();
    onOpen();
  }

  return (
    <View role="status" className="flex-row rounded-lg border-2 border-ink-green bg-paper">
      <Pressable
        role="button"
        onPress={handleOpen}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        {stamp && (
          <StampAnimation order={0}>
            <View className="h-24 w-24">
              <VenueStamp stamp={stamp} />
            </View>
          </StampAnimation>
        )}
        <View className="flex-1 gap-1">
          <Text variant="emphasis">{headline}</Text>
          {gains.accolades.slice(-MAX_VISIBLE_ACCOLADE_COUNT).map((accolade, index) => (
            <View key={getAccoladeKey(accolade)} className="flex-row items-center gap-1.5">
              <StampAnimation order={index + 1}>
                <AccoladeEmblem type={accolade.type} label={accolade.subjectId} size={28} />
              </StampAnimation>
              <Text variant="label" className="flex-1">
                {getAccoladeTitle(accolade, reference)}
              </Text>
            </View>
          ))}
          <Text variant="label" tone="link" className="pr-8">
            Open passport
          </Text>
        </View>
      </Pressable>
      <View className="absolute bottom-0 right-0">
        <IconButton icon={X} label="Hide stamp" color="paper-muted" onPress={onDismiss} />
      </View>
    </View>
  );
}
