import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, CoverBackground, INDEPENDENCE_STATEMENT } from '@/components/commons/brand';
import { Text } from '@/components/ui/text';

import { CredentialsForm } from './credentials-form';

export function Welcome() {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <CoverBackground className="grow justify-center">
          <View className="items-center gap-2 px-6 py-8" style={{ marginTop: insets.top }}>
            <BrandMark size={84} />
            <Text role="heading" variant="display" tone="gold" className="pt-2 uppercase tracking-[3px]">
              Grandstamp
            </Text>
            <Text tone="on-cover" className="max-w-64 text-center">
              Every game you went to, stamped in one fan passport.
            </Text>
          </View>
        </CoverBackground>
        <View className="gap-3 p-4 pt-5" style={{ marginBottom: insets.bottom }}>
          <Text variant="title">Sign in or join</Text>
          <CredentialsForm submitLabel="Sign in" />
          <Text variant="caption" className="text-center">
            {INDEPENDENCE_STATEMENT}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
