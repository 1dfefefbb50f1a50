import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import { useLanguagePickerStore } from '../../src/stores/languagePickerStore';
import { useUploadStore } from '../../src/stores/uploadStore';
import { buildDocument, LEASE_FILE, renderDocuments } from '../documents/support';
import { pressTab, renderApp } from '../support/renderApp';
import { answerJobs, translateText } from '../support/translate';

const ROUTE_PARAMS: Omit<RootStackParamList, 'Tabs' | 'SignIn'> = {
  LanguagePicker: undefined,
  FullScreen: { text: 'Hola', languageCode: 'es' },
  DocumentUpload: undefined,
  DocumentDetail: { documentId: buildDocument().id },
  Presets: undefined,
  PresetEditor: undefined,
  Glossary: undefined,
  GlossaryTerm: undefined,
  Appearance: undefined,
  Privacy: undefined,
  Terms: undefined,
  Paywall: undefined,
  Interstitial: undefined,
};

/** After a render error, the error boundary replaces the navigator and its tabs. */
const queryTabBar = () => screen.queryByLabelText('Account tab', { hidden: true });

test('every tab renders with content', async () => {
  await renderDocuments([buildDocument()], { configureApi: answerJobs });
  await pressTab('Translate');
  await translateText('Hello');
  await pressTab('History');
  await pressTab('Account');
  expect(queryTabBar()).not.toBeNull();
});

test('the sign-in screen renders for a guest', async () => {
  await renderApp();
  await act(async () => navigationRef.navigate('SignIn'));
  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('every other stack screen renders', async () => {
  await renderDocuments([buildDocument()]);
  act(() => useUploadStore.getState().setFile(LEASE_FILE));
  useLanguagePickerStore.setState({ request: { selectedCodes: [], onSelect: jest.fn() } });

  for (const [name, params] of Object.entries(ROUTE_PARAMS)) {
    await act(async () => navigationRef.dispatch(StackActions.push(name, params)));
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    await act(async () => navigationRef.goBack());
  }
});
