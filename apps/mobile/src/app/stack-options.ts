import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const DEFAULT_STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  orientation: 'portrait_up',
};
