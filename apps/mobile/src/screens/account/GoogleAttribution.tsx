import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { getServices } from '../../services/registry';
import { showErrorToast } from '../../stores/toastStore';

const GOOGLE_TRANSLATE_HOST = 'translate.google.com';

/** The statement and link that Google's attribution terms require in an app's help. */
export function GoogleAttribution() {
  const openGoogleTranslate = () =>
    getServices().links.openUrl(`https://${GOOGLE_TRANSLATE_HOST}`).catch(showErrorToast);
  return (
    <View>
      <AppText variant="secondary" isCentered>
        Some translations are powered by Google Translate.
      </AppText>
      <TextButton role="link" label={GOOGLE_TRANSLATE_HOST} onPress={openGoogleTranslate} />
    </View>
  );
}
