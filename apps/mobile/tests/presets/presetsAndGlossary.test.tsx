import { act, fireEvent, screen } from '@testing-library/react-native';

import type { GlossaryTerm } from '../../src/api/types';
import { getDatabase } from '../../src/database/connection';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createTermForm, validateTermForm } from '../../src/screens/glossary/termForm';
import { useComposerStore } from '../../src/stores/composerStore';
import { useGlossaryStore } from '../../src/stores/glossaryStore';
import { usePresetStore } from '../../src/stores/presetStore';
import { ANIMATION_DURATION_MS } from '../../src/theme';
import { flushPromises, pressButton, renderApp } from '../support/renderApp';

const EUROPE_TRIP = { name: 'Europe trip', langs: ['es', 'fr'] };

const getPresets = () => usePresetStore.getState().presets;
const getTerms = () => useGlossaryStore.getState().terms;

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function checkLanguage(name: string) {
  typeText('Search languages', name);
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function addLanguage(name: string) {
  await pressButton('Add languages');
  checkLanguage(name);
  await pressButton('Done');
}

describe('presets', () => {
  async function renderWithPreset() {
    await renderApp();
    await act(() => usePresetStore.getState().savePreset(EUROPE_TRIP));
  }

  async function openEditor(buttonName: string | RegExp) {
    await renderWithPreset();
    act(() => navigationRef.navigate('Presets'));
    await pressButton(buttonName);
  }

  test('a new preset appears in the list', async () => {
    await openEditor('New preset');
    typeText('Name', ' Tokyo team ');
    await addLanguage('Japanese');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Tokyo team, Japanese' })).toBeOnTheScreen();
  });

  test('editing replaces the name and the languages', async () => {
    await openEditor(/^Europe trip/);
    typeText('Name', 'Madrid');
    await pressButton('Remove French');
    await pressButton('Save');
    expect(getPresets()).toMatchObject([{ name: 'Madrid', langs: ['es'] }]);
  });

  test('each invalid field shows its error', async () => {
    await openEditor('New preset');
    typeText('Name', 'EUROPE TRIP');
    await pressButton('Save');
    expect(screen.getByText('You already have a preset with this name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one language.')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the form', async () => {
    await openEditor(/^Europe trip/);
    typeText('Name', 'Madrid');
    jest.spyOn(getDatabase(), 'runAsync').mockRejectedValueOnce(new Error('disk is full'));
    await pressButton('Save');
    expect(await screen.findByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Madrid')).toBeOnTheScreen();
  });

  test('going back with changes asks first', async () => {
    await openEditor(/^Europe trip/);
    typeText('Name', 'Madrid');
    act(() => navigationRef.goBack());
    await pressButton('Discard');
    await act(() => new Promise((resolve) => setTimeout(resolve, ANIMATION_DURATION_MS)));
    expect(navigationRef.getCurrentRoute()?.name).toBe('Presets');
    expect(getPresets()).toMatchObject([EUROPE_TRIP]);
  });

  test('deleting the last preset shows the empty state', async () => {
    await openEditor(/^Europe trip/);
    await pressButton('Delete preset');
    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  });

  test('the picker applies a preset', async () => {
    await renderWithPreset();
    await pressButton('Add languages');
    await pressButton('Europe trip');
    await pressButton('Done');
    expect(useComposerStore.getState().targetLangs).toEqual(['es', 'fr']);
  });

  test('the picker saves its selection as a preset', async () => {
    await renderApp();
    await pressButton('Add languages');
    checkLanguage('Japanese');
    await pressButton('Save these');
    typeText('Preset name', 'Tokyo team');
    await pressButton('Save preset');
    expect(getPresets()).toMatchObject([{ name: 'Tokyo team', langs: ['ja'] }]);
  });
});

describe('glossary', () => {
  const TUTTI = { term: 'Tutti', translations: {} };
  const STATION = { term: 'main station', translations: { es: 'estación central' } };

  async function openGlossary(terms: GlossaryTerm[]) {
    const app = await renderApp();
    await act(async () => {
      for (const term of terms) await useGlossaryStore.getState().saveTerm(term);
      navigationRef.navigate('Glossary');
    });
    return app;
  }

  test('a term added offline survives a restart', async () => {
    const { services, restartApp } = await openGlossary([]);
    act(() => services.network.setConnected(false));
    await pressButton('Add a term');
    typeText('Word or phrase', 'Tutti');
    await pressButton('Save');
    await restartApp();
    expect(getTerms()).toMatchObject([TUTTI]);
  });

  test('a term gets a fixed translation per language', async () => {
    await openGlossary([TUTTI]);
    await pressButton('Tutti, Kept as it is');
    fireEvent.press(screen.getByRole('radio', { name: /^Translate it my way/ }));
    await addLanguage('Japanese');
    typeText('In Japanese', 'トゥッティ');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Tutti, Japanese: トゥッティ' })).toBeOnTheScreen();
  });

  test('choosing to keep a term as it is drops its translations', async () => {
    await openGlossary([STATION]);
    await pressButton(/^main station/);
    fireEvent.press(screen.getByRole('radio', { name: /^Keep as it is/ }));
    await pressButton('Save');
    expect(getTerms()[0]?.translations).toEqual({});
  });

  test('the search covers translations', async () => {
    await openGlossary([TUTTI, STATION]);
    typeText('Search terms', 'ESTACION');
    expect(screen.getByText('main station')).toBeOnTheScreen();
    expect(screen.queryByText('Kept as it is')).toBeNull();
  });

  test('a search without a match starts a new term', async () => {
    await openGlossary([TUTTI]);
    typeText('Search terms', 'gate');
    await pressButton('Add a term');
    expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('gate');
  });

  test('the Delete accessibility action removes a term', async () => {
    await openGlossary([TUTTI, STATION]);
    const row = screen.getByRole('button', { name: /^main station/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushPromises();
    expect(getTerms()).toMatchObject([TUTTI]);
  });

  test('only the terms in a text are found, whatever their case, wrapping or script', async () => {
    const tokyo = { term: '東京', translations: {} };
    await openGlossary([TUTTI, STATION, tokyo]);
    const found = useGlossaryStore.getState().findTermsInText('The MAIN\nSTATION: 私は東京に行く');
    expect(found).toEqual([STATION, tokyo]);
  });

  test.each([
    [{ term: ' ' }, { term: 'Enter a word or phrase.' }],
    [{ term: 'tutti ' }, { term: 'This term is already in your glossary.' }],
    [{ term: 'a'.repeat(101) }, { term: 'Use 100 characters or fewer.' }],
    [{ term: '😀'.repeat(100) }, null],
    [{ term: 'gate', isKeptAsIs: false }, { languages: 'Add at least one language.' }],
    [
      { term: 'gate', isKeptAsIs: false, translations: { es: ' ', fr: 'porte' } },
      { translations: { es: 'Enter a translation, or remove this language.' } },
    ],
  ])('form %# has the expected errors', (fields, expected) => {
    expect(validateTermForm({ ...createTermForm({}), ...fields }, [TUTTI])).toEqual(expected);
  });

  test('a full glossary takes no new term', () => {
    const errors = validateTermForm(createTermForm(STATION), Array(2_000).fill(TUTTI));
    expect(errors?.term).toMatch('up to 2,000 terms');
  });
});
