import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParamList = {
  SignIn: undefined;
  /** With `isRateLimited`, no new code was sent, but an earlier one can still be valid. */
  EmailCode: { email: string; isRateLimited: boolean };
  Privacy: undefined;
};

export type SignInScreenProps<RouteName extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  RouteName
>;
