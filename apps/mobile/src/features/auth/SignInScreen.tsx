import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SPACING, useTheme } from '../../ui/theme';
import { AppleSignIn } from './AppleSignIn';
import { AppMark } from './AppMark';
import { useAuthStore } from './auth-context';
import { EmailForm } from './EmailForm';
import { TOKEN_REJECTION_MESSAGES } from './sign-in-messages';
import type { SignInScreenProps } from './sign-in-routes';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { appleAuthenticator } = useServices();
  const { colors } = useTheme();
  const rejectionCode = useStore(useAuthStore(), (state) => state.rejectionCode);

  return (
    <Screen>
      {rejectionCode && <Banner message={TOKEN_REJECTION_MESSAGES[rejectionCode]} />}
      <View style={styles.introduction}>
        <AppMark />
        <AppText variant="display" role="heading">
          Rehearsal Reader
        </AppText>
        <AppText variant="largeDialogue">
          A scene partner who is up as late as you are, and{' '}
          <AppText variant="largeDialogue" style={{ backgroundColor: colors.highlight }}>
            waits for your line.
          </AppText>
        </AppText>
      </View>
      <View style={styles.form}>
        <EmailForm onCodeRequested={(request) => navigation.navigate('EmailCode', request)} />
        {appleAuthenticator && <AppleSignIn authenticator={appleAuthenticator} />}
        <Button label="Privacy" variant="plain" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  form: { gap: SPACING.md },
});
