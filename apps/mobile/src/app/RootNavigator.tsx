import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AuditionEditScreen } from '../features/auditions/AuditionEditScreen';
import { isOnboardingComplete } from '../features/onboarding/onboarding-status';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { RehearseScreen } from '../features/rehearsal/RehearseScreen';
import { ImportProgressScreen } from '../features/script-import/ImportProgressScreen';
import { PasteScriptScreen } from '../features/script-import/PasteScriptScreen';
import { ScriptReviewScreen } from '../features/script-review/ScriptReviewScreen';
import { ScriptDetailScreen } from '../features/scripts/ScriptDetailScreen';
import { SelfTapeScreen } from '../features/self-tape/SelfTapeScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { PaywallScreen } from '../features/subscription/PaywallScreen';
import { TakeReviewScreen } from '../features/takes/TakeReviewScreen';
import { SlateCameraScreen } from '../features/tape-export/slate/SlateCameraScreen';
import { SlateScreen } from '../features/tape-export/slate/SlateScreen';
import { TapeExportScreen } from '../features/tape-export/TapeExportScreen';
import { TapeShareScreen } from '../features/tape-export/TapeShareScreen';
import { TakeTrimScreen } from '../features/tape-export/trim/TakeTrimScreen';
import type { RootParamList } from './routes';
import { DEFAULT_STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './TabNavigator';
import { useUserScope } from './user-scope';

const Stack = createNativeStackNavigator<RootParamList>();
const CAMERA_OPTIONS = { headerShown: false, orientation: 'all', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const initialRouteName = isOnboardingComplete(useUserScope().storage) ? 'Tabs' : 'Onboarding';

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={DEFAULT_STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: 'Home', headerShown: false }} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ headerShown: false }} />
      <Stack.Screen name="ImportProgress" component={ImportProgressScreen} options={{ title: 'Import' }} />
      <Stack.Screen name="PasteScript" component={PasteScriptScreen} options={{ title: 'Paste or type' }} />
      <Stack.Screen name="ScriptReview" component={ScriptReviewScreen} options={{ title: 'Script review' }} />
      <Stack.Screen name="ScriptDetail" component={ScriptDetailScreen} options={{ title: 'Script' }} />
      <Stack.Screen name="Rehearse" component={RehearseScreen} />
      <Stack.Screen name="SelfTape" component={SelfTapeScreen} options={{ title: 'Self-tape', ...CAMERA_OPTIONS }} />
      <Stack.Screen
        name="TakeReview"
        component={TakeReviewScreen}
        options={{ title: 'Take review', orientation: 'all' }}
      />
      <Stack.Screen name="TakeTrim" component={TakeTrimScreen} options={{ title: 'Trim' }} />
      <Stack.Screen name="TapeExport" component={TapeExportScreen} options={{ title: 'Export tape' }} />
      <Stack.Screen name="TapeShare" component={TapeShareScreen} options={{ title: 'Ready to send' }} />
      <Stack.Screen name="Slate" component={SlateScreen} options={{ title: 'My slate' }} />
      <Stack.Screen name="SlateCamera" component={SlateCameraScreen} options={{ title: 'Slate', ...CAMERA_OPTIONS }} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: 'Subscribe', headerShown: false }} />
      <Stack.Screen name="AuditionEdit" component={AuditionEditScreen} options={{ title: 'Audition' }} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} options={{ title: 'Delete account' }} />
    </Stack.Navigator>
  );
}
