import Ear from 'lucide-react-native/icons/ear';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme';
import { ActorLineText } from '../rehearsal/line-list/ActorLineText';
import { requestSpeechPermissionsOnce } from '../rehearsal/speech-capabilities';
import { DEMO_SCRIPT_ID } from '../scripts/demo-script';
import { completeOnboarding } from './onboarding-status';

const EXAMPLE_SEGMENTS = {
  spokenText: 'My lines light up ',
  visibleText: 'as I say them.',
  hiddenText: '',
  showsFirstLetters: false,
};

function ExampleExchange(): ReactElement {
  return (
    <View style={styles.exchange}>
      <View>
        <AppText variant="overline" color="mutedText">
          Reader
        </AppText>
        <AppText variant="largeDialogue">From the top?</AppText>
      </View>
      <View>
        <AppText variant="overline" color="accentText">
          You
        </AppText>
        <ActorLineText segments={EXAMPLE_SEGMENTS} />
      </View>
    </View>
  );
}

function ReaderFeatures(): ReactElement {
  return (
    <Section>
      <ListRow icon={Volume2} label="Reads the other parts" description="Each character gets their own voice." />
      <ListRow icon={Ear} label="Comes in on cue" description="Take your pauses. It waits until you finish." />
      <ListRow
        icon={MessageSquareQuote}
        label="Feeds you the line"
        description="Gone blank? Call “line” for the next few words."
      />
      <ListRow
        icon={ShieldCheck}
        label="Listens only on this phone"
        description="Allow the microphone and speech recognition next. No audio is uploaded."
      />
    </Section>
  );
}

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const scope = useUserScope();
  const guardSave = useSaveGuard();
  const [isRequestingPermissions, setIsRequestingPermissions] = useState(false);

  async function openDemoScene(): Promise<void> {
    setIsRequestingPermissions(true);
    await requestSpeechPermissionsOnce(scope).finally(() => setIsRequestingPermissions(false));
    guardSave(() => completeOnboarding(scope.storage));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Rehearse', params: { scriptId: DEMO_SCRIPT_ID, sceneId: null } }],
    });
  }

  function skipOnboarding(): void {
    guardSave(() => completeOnboarding(scope.storage));
    navigation.replace('Tabs');
  }

  const footer = (
    <>
      <Button label="Try the demo scene" onPress={() => void openDemoScene()} isBusy={isRequestingPermissions} />
      <Button label="Skip" variant="plain" onPress={skipOnboarding} isDisabled={isRequestingPermissions} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <AppText variant="display" role="heading">
          Meet your reader
        </AppText>
        <ExampleExchange />
        <ReaderFeatures />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  exchange: { gap: SPACING.md },
});
