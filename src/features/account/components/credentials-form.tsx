import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@/entities';

import { useCredentialsForm } from '../hooks/use-credentials-form';

interface CredentialsFormProps {
  /** Set when a signed-in user confirms their identity. */
  fixedEmail?: string;
  submitLabel: string;
  onSignedIn?(): void;
}

export function CredentialsForm({ fixedEmail, submitLabel, onSignedIn }: CredentialsFormProps) {
  const form = useCredentialsForm(fixedEmail ?? '', onSignedIn);

  if (form.step === 'code') {
    return (
      <View className="gap-3">
        <Text>
          We sent {form.isCodeResent ? 'a new' : 'a'} code to{' '}
          <Text variant="emphasis">{form.values.email.trim()}</Text>. It works for {SIGN_IN_CODE_TTL_MINUTES}{' '}
          minutes.
        </Text>
        <TextField
          label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.submitCode}
          {...form.bindField('code')}
        />
        <ErrorText message={form.errorMessage} />
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitCode} />
        <View className="flex-row flex-wrap justify-between">
          <Button variant="link" label="Start over" onPress={() => form.goToStep('email')} />
          <Button variant="link" label="Send a new code" onPress={form.sendCode} />
        </View>
      </View>
    );
  }

  const usesPassword = form.step === 'password';
  const submitStep = usesPassword ? form.submitPassword : form.sendCode;
  return (
    <View className="gap-3">
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        readOnly={fixedEmail !== undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitStep}
        {...form.bindField('email')}
      />
      {usesPassword && (
        <TextField
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={submitStep}
          {...form.bindField('password')}
        />
      )}
      <ErrorText message={form.errorMessage} />
      <Button
        label={usesPassword ? submitLabel : 'E-mail me a code'}
        isLoading={form.isSubmitting}
        onPress={submitStep}
      />
      <Button
        variant="link"
        label={usesPassword ? 'Use a code instead' : 'Use a password instead'}
        onPress={() => form.goToStep(usesPassword ? 'email' : 'password')}
      />
    </View>
  );
}
