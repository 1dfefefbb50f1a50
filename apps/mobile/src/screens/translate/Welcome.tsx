import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Briefcase from 'lucide-react-native/icons/briefcase';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useComposerStore } from '../../stores/composerStore';
import { spacing, useTheme } from '../../theme';
import { AUTO_DETECT } from '../../utils/languages';

const SAMPLE_TARGETS = ['es', 'fr', 'de'];
const SAMPLE_PHRASES = [
  { icon: TrainFront, text: 'Where is the station?' },
  { icon: Utensils, text: 'I am allergic to peanuts.' },
  { icon: Briefcase, text: 'Can we move the call to Friday?' },
];

function fillComposer(sourceText: string): void {
  const { targetLangs, updateInput } = useComposerStore.getState();
  updateInput({
    sourceText,
    sourceLang: AUTO_DETECT,
    targetLangs: targetLangs.length > 0 ? targetLangs : SAMPLE_TARGETS,
  });
}

export function Welcome() {
  const { colors } = useTheme();
  const isComposerEmpty = useComposerStore((state) => state.sourceText === '');
  return (
    <>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" isCentered>
          Say it once, to everyone
        </AppText>
        <AppText color="secondaryText" isCentered>
          Several engines translate your text, and AI combines the best of each.
        </AppText>
      </View>
      {isComposerEmpty && (
        <ListSection title="Try one">
          {SAMPLE_PHRASES.map(({ icon, text }) => (
            <ListRow
              key={text}
              icon={icon}
              title={text}
              trailing={<ArrowUpLeft size={18} color={colors.outline} />}
              onPress={() => fillComposer(text)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: 6,
    width: '100%',
    maxWidth: 310,
    alignSelf: 'center',
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
