import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { OptionsSummary } from '../../options/OptionsSummary';
import { MicButton } from '../../voice/MicButton';
import { CharacterCounter } from './CharacterCounter';
import { EngineSelector } from './EngineSelector';
import { PasteChip } from './PasteChip';
import { SourceChip } from './SourceChip';
import { SourceTextInput } from './SourceTextInput';
import { TranslateButton } from './TranslateButton';

export function Composer({ onOpenOptions }: { onOpenOptions: () => void }) {
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.selectors]}>
        <SourceChip />
        <EngineSelector />
      </View>
      <SourceTextInput />
      <OptionsSummary onPress={onOpenOptions} />
      <View style={styles.row}>
        <View style={[styles.row, styles.status]}>
          <PasteChip />
          <CharacterCounter />
        </View>
        <View style={[styles.row, styles.actions]}>
          <MicButton />
          <TranslateButton />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  selectors: { justifyContent: 'space-between' },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  actions: { marginLeft: 'auto', alignSelf: 'flex-end' },
});
