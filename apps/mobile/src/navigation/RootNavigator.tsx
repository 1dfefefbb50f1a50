import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AppearanceScreen } from '../screens/account/AppearanceScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { InterstitialScreen } from '../screens/ads/InterstitialScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { DocumentUploadScreen } from '../screens/documents/DocumentUploadScreen';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen';
import { GlossaryTermScreen } from '../screens/glossary/GlossaryTermScreen';
import { LanguagePickerScreen } from '../screens/languagePicker/LanguagePickerScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PresetEditorScreen } from '../screens/presets/PresetEditorScreen';
import { PresetsScreen } from '../screens/presets/PresetsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { FullScreenScreen } from '../screens/voice/FullScreenScreen';
import { useTheme } from '../theme';
import { getStackOptions } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const { Navigator, Group, Screen } = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ accountFooter }: { accountFooter: ReactNode }) {
  return (
    <Navigator screenOptions={getStackOptions(useTheme())}>
      <Screen name="Tabs" options={{ headerShown: false }}>
        {() => <TabNavigator accountFooter={accountFooter} />}
      </Screen>
      <Screen
        name="DocumentUpload"
        component={DocumentUploadScreen}
        options={{ title: 'Translate a document' }}
      />
      <Screen
        name="DocumentDetail"
        component={DocumentDetailScreen}
        options={{ title: 'Document' }}
      />
      <Screen name="Presets" component={PresetsScreen} options={{ title: 'Target presets' }} />
      <Screen name="PresetEditor" component={PresetEditorScreen} options={{ title: 'Preset' }} />
      <Screen name="Glossary" component={GlossaryScreen} />
      <Screen name="GlossaryTerm" component={GlossaryTermScreen} options={{ title: 'Term' }} />
      <Screen name="Appearance" component={AppearanceScreen} />
      <Screen name="Privacy" component={PrivacyScreen} />
      <Screen name="Terms" component={TermsScreen} />
      <Group screenOptions={{ presentation: 'modal', title: '', headerBackVisible: false }}>
        <Screen name="LanguagePicker" component={LanguagePickerScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
        <Screen name="SignIn" component={SignInScreen} />
      </Group>
      <Group screenOptions={{ presentation: 'fullScreenModal', headerShown: false }}>
        <Screen name="FullScreen" component={FullScreenScreen} />
        <Screen name="Interstitial" component={InterstitialScreen} />
      </Group>
    </Navigator>
  );
}
