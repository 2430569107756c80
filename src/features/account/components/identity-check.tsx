import { Spinner } from '@/components/commons/loading';
import { AsyncContent } from '@/components/commons/states';
import { Section } from '@/components/ui/section';

import { CredentialsForm } from './credentials-form';
import { useAccountEmail } from '../hooks/use-account';

/** Firebase requires a recent sign-in before a password change or an account deletion. */
export function IdentityCheck({ onConfirmed }: { onConfirmed(): void }) {
  const email = useAccountEmail();
  return (
    <Section title="Confirm it's you">
      <AsyncContent result={email} placeholder={<Spinner />}>
        {(address) => <CredentialsForm fixedEmail={address} submitLabel="Confirm" onSignedIn={onConfirmed} />}
      </AsyncContent>
    </Section>
  );
}
