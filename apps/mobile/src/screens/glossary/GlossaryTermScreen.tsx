import { useState } from 'react';
import { View } from 'react-native';

import { EditorScreen } from '../../components/EditorScreen';
import { FieldGroup } from '../../components/FieldGroup';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/types';
import { useGlossaryStore } from '../../stores/glossaryStore';
import { offerUndo } from '../../stores/undoableDeletion';
import { RuleTile } from './RuleTile';
import { convertToTerm, createTermForm, validateTermForm } from './termForm';
import { TranslationFields } from './TranslationFields';

const RULES = [
  { isKeptAsIs: true, title: 'Keep as it is', subtitle: 'For names and brands' },
  { isKeptAsIs: false, title: 'Translate it my way', subtitle: 'Set it for each language' },
];

export function GlossaryTermScreen({ route }: ScreenProps<'GlossaryTerm'>) {
  const { terms, saveTerm, deleteTerm } = useGlossaryStore();
  // A change that sync brings during editing must not reset the form.
  const [original] = useState(() => terms.find(({ id }) => id === route.params?.termId));
  const initialForm = createTermForm(original ?? { term: route.params?.initialTerm });
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);

  const otherTerms = terms.filter(({ id }) => id !== original?.id);
  const errors = showsErrors ? validateTermForm(form, otherTerms) : null;

  async function submitTerm(): Promise<boolean> {
    const isValid = validateTermForm(form, otherTerms) === null;
    setShowsErrors(!isValid);
    if (isValid) await saveTerm(convertToTerm(form), original?.id);
    return isValid;
  }

  return (
    <EditorScreen
      title={original ? 'Edit term' : 'New term'}
      hasChanges={JSON.stringify(form) !== JSON.stringify(initialForm)}
      onSave={submitTerm}
      deleteAction={
        original && {
          label: 'Delete term',
          onPress: () => offerUndo(deleteTerm(original.id), 'Term deleted'),
        }
      }
    >
      <TextField
        label="Word or phrase"
        placeholder="As it appears in your texts"
        value={form.term}
        onChangeText={(term) => setForm({ ...form, term })}
        error={errors?.term}
        autoFocus={!original}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FieldGroup label="When it appears">
        <View role="radiogroup" aria-label="When it appears">
          <ListSection>
            {RULES.map(({ isKeptAsIs, ...texts }) => (
              <ListRow
                key={texts.title}
                {...texts}
                leading={<RuleTile isKeptAsIs={isKeptAsIs} />}
                isSelected={form.isKeptAsIs === isKeptAsIs}
                onPress={() => setForm({ ...form, isKeptAsIs })}
              />
            ))}
          </ListSection>
        </View>
      </FieldGroup>
      {!form.isKeptAsIs && (
        <TranslationFields
          translations={form.translations}
          errors={errors}
          onChange={(translations) => setForm({ ...form, translations })}
        />
      )}
    </EditorScreen>
  );
}
