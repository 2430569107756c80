import { getErrorCode } from '@/api/repositories/interfaces';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { ScrollBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFeedback } from '@/context/feedback-context';
import { getOptionalErrorMessage } from '@/lib/error-messages';

import { IdentityCheck } from './identity-check';
import { usePasswordForm } from '../hooks/use-account';

export function PasswordForm({ onSaved }: { onSaved(): void }) {
  const { showToast } = useFeedback();
  const form = usePasswordForm(() => {
    showToast({ message: 'Password saved' });
    onSaved();
  });

  if (getErrorCode(form.submitError) === 'recent-login-required') {
    return (
      <ScrollBody>
        <IdentityCheck onConfirmed={form.savePassword} />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <Text>
        A password is optional. If you forget it, sign in with an e-mailed code and set a new one here.
      </Text>
      <TextField
        label="New password"
        hint="At least 8 characters"
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        onSubmitEditing={form.savePassword}
        {...form.bindField('password')}
      />
      <ErrorText message={getOptionalErrorMessage(form.submitError)} />
      <Button label="Save password" isLoading={form.isSubmitting} onPress={form.savePassword} />
    </ScrollBody>
  );
}
