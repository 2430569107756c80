import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/rows';
import { ScrollBody } from '@/components/ui/scrolling';
import { useCurrentUser } from '@/context/session-context';
import {
  AboutContent,
  AccountDeletion,
  PasswordForm,
  ProfileForm,
  useConfirmedSignOut,
  useProfileForm,
} from '@/features/account';

import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useLinks } from '../navigation/use-links';
import { ScreenFrame, StackFrame } from '../screen-frame';

export function OnboardingScreen() {
  const form = useProfileForm();
  const signOut = useConfirmedSignOut();
  return (
    <ScreenFrame
      title="Welcome"
      subtitle="Let's put your name on a passport."
      actions={<Button variant="link" label="Sign out" onPress={signOut} />}
    >
      <ProfileForm form={form} submitLabel="Create my passport" />
    </ScreenFrame>
  );
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const form = useProfileForm(useCurrentUser());
  const disableGuard = useDiscardGuard(form.isDirty);

  function handleSaved(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <StackFrame title="Edit profile">
      <ProfileForm form={form} submitLabel="Save" onSaved={handleSaved} />
    </StackFrame>
  );
}

export function SettingsScreen() {
  const { pushScreen } = useLinks();
  const signOut = useConfirmedSignOut();
  return (
    <StackFrame title="Settings">
      <ScrollBody>
        <View>
          <LinkRow title="Profile and privacy" onPress={() => pushScreen('EditProfile')} />
          <LinkRow title="Set a password" onPress={() => pushScreen('Password')} />
          <LinkRow title="About Grandstamp" onPress={() => pushScreen('About')} />
          <LinkRow title="Delete account" tone="danger" onPress={() => pushScreen('DeleteAccount')} />
        </View>
        <Button variant="outline" label="Sign out" onPress={signOut} />
      </ScrollBody>
    </StackFrame>
  );
}

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  return (
    <StackFrame title="Set a password">
      <PasswordForm onSaved={() => navigation.goBack()} />
    </StackFrame>
  );
}

export function DeleteAccountScreen() {
  return (
    <StackFrame title="Delete account">
      <AccountDeletion />
    </StackFrame>
  );
}

export function AboutScreen() {
  return (
    <StackFrame title="About">
      <AboutContent />
    </StackFrame>
  );
}
