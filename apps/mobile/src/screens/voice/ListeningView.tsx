import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDictationStore } from '../../stores/dictationStore';
import { spacing } from '../../theme';
import { LevelMeter } from './LevelMeter';
import { StopIcon } from './StopIcon';
import { Transcript } from './Transcript';

/** Nothing here is announced, because the microphone would record the screen reader. */
export function ListeningView() {
  const status = useDictationStore((state) => state.status);
  const stopListening = useDictationStore((state) => state.stopListening);

  return (
    <>
      <Transcript />
      <View style={styles.activity}>
        <LevelMeter />
        <AppText variant="secondary">{status === 'starting' ? 'Starting…' : 'Listening…'}</AppText>
      </View>
      <Button
        label="Stop"
        icon={StopIcon}
        isLoading={status === 'stopping'}
        onPress={stopListening}
      />
    </>
  );
}

const styles = StyleSheet.create({
  activity: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
