import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../components/HeaderButton';
import { Logo } from '../../components/Logo';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTranslationStore } from '../../stores/translationStore';
import { spacing } from '../../theme';
import { OptionsSheet } from '../options/OptionsSheet';
import { Composer } from './composer/Composer';
import { InputNotices } from './composer/InputNotices';
import { TargetChips } from './composer/TargetChips';
import { ResultList } from './results/ResultList';
import { useScrollToResults } from './useScrollToResults';
import { Welcome } from './Welcome';

export function TranslateScreen() {
  const navigation = useAppNavigation();
  const jobId = useTranslationStore((state) => state.job?.id);
  const { scrollViewRef, measureResults } = useScrollToResults(jobId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  useLayoutEffect(() => {
    function openOptions(): void {
      Keyboard.dismiss();
      setAreOptionsOpen(true);
    }
    navigation.setOptions({
      headerLeft: () => (
        <View style={styles.logo}>
          <Logo size={28} />
        </View>
      ),
      headerRight: () => (
        <HeaderButton icon={SlidersHorizontal} isIconOnly label="Options" onPress={openOptions} />
      ),
    });
  }, [navigation]);

  return (
    <>
      <ScrollScreen ref={scrollViewRef} keyboardDismissMode="on-drag">
        <OfflineBanner />
        <Composer onOpenOptions={() => setAreOptionsOpen(true)} />
        <TargetChips />
        <InputNotices />
        {jobId ? (
          <View key={jobId} onLayout={measureResults}>
            <ResultList />
          </View>
        ) : (
          <Welcome />
        )}
      </ScrollScreen>
      <OptionsSheet visible={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: spacing.sm },
});
