import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DEFAULT_STACK_OPTIONS } from '../../app/stack-options';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { EmailCodeScreen } from './EmailCodeScreen';
import type { SignInParamList } from './sign-in-routes';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={DEFAULT_STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in', headerShown: false }} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} options={{ title: 'Check your email' }} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
