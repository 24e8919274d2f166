import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParamList = {
  SignIn: undefined;
  EmailCode: { email: string };
};

export type SignInScreenProps<RouteName extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  RouteName
>;
