import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
    const openOptions = () => setAreOptionsOpen(true);
    navigation.setOptions({
      // iOS 26 would draw the logo inside a glass button.
      headerLeftBackgroundVisible: false,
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
      <ScrollScreen
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        // Restoring the offset as the keyboard closes would cancel the scroll to the first card.
        disableScrollOnKeyboardHide
      >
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
