import { View } from 'react-native';

import { formatCoverage } from '@/components/commons/coverage';
import { Button } from '@/components/ui/button';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';

const TIPS = [
  'Photos need location data. Check that your camera is allowed to use your location.',
  'Screenshots and edited copies often lack dates, as do photos saved from chats.',
  'Any game can be logged manually.',
];

export function MissingGamesPanel({ onEnterManually }: { onEnterManually(): void }) {
  const { manifest, reference } = useCatalogue();
  return (
    <View className="gap-2 rounded-lg bg-surface p-4">
      <SectionHeading title="Missing games?" />
      {TIPS.map((tip) => (
        <View key={tip} className="flex-row gap-2">
          <Text aria-hidden>•</Text>
          <Text className="flex-1">{tip}</Text>
        </View>
      ))}
      {reference.leagues.length > 0 && (
        <View className="gap-0.5 py-1">
          <Text variant="label">Seasons we can match</Text>
          {reference.leagues.map((league) => (
            <Text key={league.id} variant="caption">
              {formatCoverage(manifest, league)}
            </Text>
          ))}
        </View>
      )}
      <Button variant="outline" label="Enter a game manually" onPress={onEnterManually} />
    </View>
  );
}
