import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LimitName } from '../api/types';

export type TabParamList = {
  Translate: undefined;
  Documents: undefined;
  History: undefined;
  Account: undefined;
};

export type PaywallReason = LimitName | 'pages_per_document';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LanguagePicker: undefined;
  FullScreen: { text: string; languageCode: string };
  DocumentUpload: undefined;
  DocumentDetail: { documentId: string };
  Presets: undefined;
  PresetEditor: { presetId?: string } | undefined;
  Glossary: undefined;
  GlossaryTerm: { termId?: string; initialTerm?: string } | undefined;
  Appearance: undefined;
  Privacy: undefined;
  Terms: undefined;
  SignIn: undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  Interstitial: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
