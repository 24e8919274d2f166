import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LinkRow, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section, SectionContent } from '../../ui/Section';
import { useStoreDetails } from '../subscription/store-details';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  const { openUrl } = useServices();
  const { storeName, managementUrl } = useStoreDetails();
  const { isDeleting, confirmDeletion } = useAccountDeletion();

  return (
    <Screen
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          onPress={() => void confirmDeletion()}
          isBusy={isDeleting}
        />
      }
    >
      <Section
        title="Deleted for good"
        footnote="Any other phone that you're signed in on erases its copy the next time the app opens online."
      >
        <ListRow icon={FileText} label="Your scripts" />
        <ListRow icon={Video} label="Your takes" description="Save any that you want to Photos or Files first." />
        <ListRow icon={Clapperboard} label="Your audition log" />
        <ListRow icon={UserRound} label="Your account and email address" />
      </Section>
      <Section title="If you subscribe">
        <SectionContent>
          <AppText>
            Deleting your account doesn't cancel your subscription. Cancel it in {storeName} to stop being charged.
          </AppText>
        </SectionContent>
        <LinkRow label={`Open ${storeName}`} onPress={() => openUrl(managementUrl)} />
      </Section>
    </Screen>
  );
}
