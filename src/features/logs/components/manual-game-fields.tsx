import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { DateButton } from '@/components/commons/date-field/date-button';
import { Chip } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useCatalogue } from '@/context/catalogue-context';
import {
  COUNTRIES,
  findVenue,
  MAX_MANUAL_NAME_LENGTH,
  SPORT_NAMES,
  SPORTS,
  type LocalDate,
  type ManualGameValues,
} from '@/entities';
import type { Form } from '@/lib/hooks/use-form';

import { AutocompleteField } from './autocomplete-field';
import { useManualGameOptions } from '../hooks/use-manual-game-options';

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name, aliases }) => ({
  id: code,
  title: name,
  searchText: [name, ...aliases].join(' '),
}));

export function ManualGameFields({
  form,
  onChangeDate,
}: {
  form: Form<ManualGameValues>;
  onChangeDate(date: LocalDate): void;
}) {
  const { values } = form;
  const { teams, venues } = useManualGameOptions(values.sport);
  const knownVenue = findVenue(useCatalogue().reference, values.venue, values.city);

  return (
    <>
      <Notice
        icon={Lock}
        message="Only you can see a game you enter yourself, so you can't tag anyone. It counts in your passport."
      />
      <Field label="Sport">
        <View role="radiogroup" aria-label="Sport" className="flex-row flex-wrap gap-x-2">
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              label={SPORT_NAMES[sport]}
              isSelected={sport === values.sport}
              onPress={() => form.setValue('sport', sport)}
            />
          ))}
        </View>
      </Field>
      <AutocompleteField
        label="Home team"
        options={teams}
        onSelect={({ sport }) => form.setValue('sport', sport)}
        {...form.bindField('homeTeam')}
      />
      <AutocompleteField
        label="Away team"
        hint="For a renamed team, pick its current name."
        options={teams}
        onSelect={({ sport }) => form.setValue('sport', sport)}
        {...form.bindField('awayTeam')}
      />
      <AutocompleteField
        label="Venue"
        hint={
          knownVenue &&
          `This stamps ${knownVenue.name}, ${knownVenue.city}. For another venue of that name, enter its city, or add “(old)” for an earlier building.`
        }
        options={venues}
        onSelect={({ city, country }) => {
          form.setValue('city', city);
          form.setValue('country', country);
        }}
        {...form.bindField('venue')}
      />
      <TextField
        label="City"
        placeholder={knownVenue?.city}
        autoCapitalize="words"
        limit={MAX_MANUAL_NAME_LENGTH}
        {...form.bindField('city')}
      />
      {!knownVenue && (
        <AutocompleteField label="Country" options={COUNTRY_OPTIONS} {...form.bindField('country')} />
      )}
      <Field label="Date" error={form.fieldErrors.date}>
        <DateButton label="Date" value={values.date} onChange={onChangeDate} />
      </Field>
      <TextField
        label="Start time (optional)"
        placeholder="7:30 pm"
        hint="Local time at the venue"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('time')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            label="Home score"
            placeholder="Optional"
            inputMode="numeric"
            {...form.bindField('homeScore')}
          />
        </View>
        <View className="flex-1">
          <TextField
            label="Away score"
            placeholder="Optional"
            inputMode="numeric"
            {...form.bindField('awayScore')}
          />
        </View>
      </View>
    </>
  );
}
