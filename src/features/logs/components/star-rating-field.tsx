import Star from 'lucide-react-native/icons/star';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { MAX_RATING } from '@/entities';
import { formatCount } from '@/lib/format';

/** Pressing the selected star clears the rating. */
export function StarRatingField({
  rating = 0,
  onChange,
}: {
  rating: number | undefined;
  onChange(rating: number | undefined): void;
}) {
  return (
    <Field label="Rating">
      <View role="radiogroup" aria-label="Rating" className="-ml-2 flex-row">
        {Array.from({ length: MAX_RATING }, (_, index) => index + 1).map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={formatCount(value, 'star')}
            onPress={() => onChange(value === rating ? undefined : value)}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Icon
              as={Star}
              size={28}
              color={value <= rating ? 'warning' : 'outline'}
              isFilled={value <= rating}
            />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
