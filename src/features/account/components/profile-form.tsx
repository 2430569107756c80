import { View } from 'react-native';

import { getErrorCode } from '@/api/repositories/interfaces';
import { Button } from '@/components/ui/button';
import { ErrorText, Field } from '@/components/ui/field';
import { CheckRow } from '@/components/ui/rows';
import { Footer, ScrollBody } from '@/components/ui/scrolling';
import { TextField } from '@/components/ui/text-field';
import { MAX_DISPLAY_NAME_LENGTH, type Privacy } from '@/entities';
import { getOptionalErrorMessage } from '@/lib/error-messages';

import { FavoriteTeamsField } from './favorite-teams-field';
import type { ProfileFormState } from '../hooks/use-profile-form';

const PRIVACY_OPTIONS: { privacy: Privacy; title: string; subtitle: string }[] = [
  { privacy: 'followers', title: 'Followers only', subtitle: 'You approve who sees your logs and passport.' },
  { privacy: 'public', title: 'Public', subtitle: 'Any signed-in fan can see them and follow you.' },
];

export function ProfileForm({
  form,
  submitLabel,
  onSaved,
}: {
  form: ProfileFormState;
  submitLabel: string;
  onSaved?(): void;
}) {
  const submitMessage = getOptionalErrorMessage(form.submitError);
  const isHandleTaken = getErrorCode(form.submitError) === 'handle-taken';
  return (
    <>
      <ScrollBody>
        <TextField
          label="Handle"
          hint="3 to 20 letters, numbers or underscores"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('handle')}
          error={isHandleTaken ? submitMessage : form.fieldErrors.handle}
        />
        <TextField
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
          limit={MAX_DISPLAY_NAME_LENGTH}
          {...form.bindField('displayName')}
        />
        <FavoriteTeamsField
          teamIds={form.values.favoriteTeamIds}
          onChange={(teamIds) => form.setValue('favoriteTeamIds', teamIds)}
        />
        <Field label="Who can see your games">
          <View role="radiogroup" aria-label="Who can see your games">
            {PRIVACY_OPTIONS.map(({ privacy, ...content }) => (
              <CheckRow
                key={privacy}
                role="radio"
                isChecked={form.values.privacy === privacy}
                onPress={() => form.setValue('privacy', privacy)}
                {...content}
              />
            ))}
          </View>
        </Field>
      </ScrollBody>
      <Footer>
        <ErrorText message={form.firstFieldError ?? submitMessage} />
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={() => form.saveProfile(onSaved)} />
      </Footer>
    </>
  );
}
