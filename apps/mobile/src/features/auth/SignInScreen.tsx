import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { createApiClient } from '../../api/api-client';
import { requestEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { SPACING, useTheme } from '../../ui/theme';
import type { SignInScreenProps } from './sign-in-routes';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await requestEmailCode(createApiClient(services), email);
      navigation.navigate('EmailCode', { email });
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen>
      <View style={styles.introduction}>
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
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void submitEmail()}
        />
        <Button label="Email me a code" onPress={() => void submitEmail()} isBusy={formState.isSubmitting} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  form: { gap: SPACING.md },
});
