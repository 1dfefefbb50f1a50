import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { LanguageText } from '../../../components/LanguageText';
import { Spinner } from '../../../components/Spinner';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { iconSize, spacing, useTheme } from '../../../theme';
import { getEngineLabel } from '../../../utils/engines';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getLanguageName } from '../../../utils/languages';
import type { BackTranslationControls } from './useBackTranslation';

export function BackTranslationPanel({
  state,
  languageCode,
  sendRequest,
  closePanel,
}: BackTranslationControls) {
  const { colors } = useTheme();
  const translation = state?.status === 'done' ? state.translation : null;
  const errorMessage = state?.status === 'failed' ? getErrorMessage(state.error) : null;
  useAnnouncement(translation?.text ?? errorMessage);
  if (!state) return null;

  return (
    <Card style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <ArrowLeftRight size={14} color={colors.secondaryText} />
        <AppText
          variant="secondary"
          style={styles.title}
        >{`Back in ${getLanguageName(languageCode)}`}</AppText>
        <IconButton
          icon={X}
          size={iconSize.chip}
          label="Close back translation"
          onPress={closePanel}
        />
      </View>
      {state.status === 'loading' && (
        <View style={styles.row}>
          <Spinner />
          <AppText color="secondaryText">Translating back…</AppText>
        </View>
      )}
      {translation && (
        <>
          <LanguageText selectable variant="longTranslation" languageCode={languageCode}>
            {translation.text}
          </LanguageText>
          <AppText variant="secondary">{`Translated by ${getEngineLabel(translation.engine)}`}</AppText>
        </>
      )}
      {errorMessage !== null && (
        <View style={styles.row}>
          <AppText role="alert" variant="secondary" color="danger" style={styles.message}>
            {errorMessage}
          </AppText>
          <TextButton label="Retry" onPress={sendRequest} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, marginTop: 10, padding: spacing.md, paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1, fontWeight: '600' },
  message: { flex: 1 },
});
