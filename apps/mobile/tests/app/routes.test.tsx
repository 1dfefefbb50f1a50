import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import { useLanguagePickerStore } from '../../src/stores/languagePickerStore';
import { useUploadStore } from '../../src/stores/uploadStore';
import { buildDocument, LEASE_FILE, renderDocuments } from '../documents/support';
import { pressTab } from '../support/renderApp';
import { answerJobs, translateText } from '../support/translate';

const ROUTE_PARAMS: Omit<RootStackParamList, 'Tabs'> = {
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
  SignIn: undefined,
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

test.each(Object.entries(ROUTE_PARAMS))('the %s screen renders', async (name, params) => {
  await renderDocuments([buildDocument()]);
  await act(async () => {
    useUploadStore.getState().setFile(LEASE_FILE);
    useLanguagePickerStore.setState({ request: { selectedCodes: [], onSelect: jest.fn() } });
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } });
  });
  expect(queryTabBar()).not.toBeNull();
});
