import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallPlacement = 'import_limit' | 'rehearse_locked' | 'settings';

/** A null `sceneId` selects the whole script. */
interface SceneParams {
  scriptId: string;
  sceneId: string | null;
}

export type TabParamList = {
  ScriptsTab: undefined;
  AuditionsTab: undefined;
  SettingsTab: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  ImportProgress: { importId: string };
  PasteScript: undefined;
  ScriptReview: { scriptId: string };
  ScriptDetail: { scriptId: string };
  Rehearse: SceneParams;
  /** Starts at the scene's first line unless `startLineOrder` names another. */
  SelfTape: SceneParams & { startLineOrder?: number; shouldStartCountdown?: boolean };
  TakeReview: { takeId: string };
  TakeTrim: { takeId: string };
  /** Starts with `takeId` selected, or else with the best take of each scene. */
  TapeExport: { scriptId: string; takeId?: string };
  TapeShare: { scriptId: string; exportId: string; fileNames: string[] };
  Slate: undefined;
  SlateCamera: undefined;
  Paywall: { placement: PaywallPlacement };
  /** Edits `auditionId`, or starts a new audition that is filled in from `scriptId`, or an empty one. */
  AuditionEdit: { auditionId?: string; scriptId?: string };
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<RootParamList, RouteName>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
