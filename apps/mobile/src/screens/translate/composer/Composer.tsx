import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

// A row wraps when its first item would be narrower than this, at the default text size.
const MIN_SOURCE_WIDTH = 120;
const MIN_STATUS_WIDTH = 80;

export function Composer({ onOpenOptions }: { onOpenOptions: () => void }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={styles.selectors}>
        <View style={[styles.source, { flexBasis: MIN_SOURCE_WIDTH * fontScale }]}>
          <SourceChip />
        </View>
        <EngineSelector />
      </View>
      <SourceTextInput />
      <OptionsSummary onPress={onOpenOptions} />
      <View style={styles.row}>
        <View style={[styles.row, styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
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
  selectors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginHorizontal: -2,
  },
  source: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  status: { flexGrow: 1, flexShrink: 1 },
  actions: { marginLeft: 'auto', alignSelf: 'flex-end' },
});
