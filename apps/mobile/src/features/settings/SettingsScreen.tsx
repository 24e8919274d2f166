import type { ReactElement } from 'react';
import { useRootNavigation } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { ActionRow } from '../../ui/ActionRow';
import { LinkRow, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAuthStore, useUser } from '../auth/auth-context';
import { ReaderDefaultsSection } from '../rehearsal/ReaderDefaultsSection';
import { SubscriptionSection } from '../subscription/SubscriptionSection';
import { PRIVACY_SUMMARY } from './privacy-note';

export function SettingsScreen(): ReactElement {
  const { dialogs } = useServices();
  const navigation = useRootNavigation();
  const authStore = useAuthStore();
  const { email } = useUser();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Sign out?',
      message: 'Your scripts, takes and auditions stay on this phone, ready for when you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) authStore.getState().clearCredentials();
  }

  return (
    <Screen>
      <SubscriptionSection />
      <ReaderDefaultsSection />
      <Section title="Privacy" footnote={PRIVACY_SUMMARY}>
        <LinkRow label="What leaves your phone" onPress={() => navigation.navigate('Privacy')} />
      </Section>
      <Section title="Account">
        <ListRow label="Signed in" description={email ?? 'With Apple'} />
        <ActionRow label="Sign out" onPress={() => void confirmSignOut()} />
        <LinkRow label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </Section>
    </Screen>
  );
}
