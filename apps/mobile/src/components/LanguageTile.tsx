import { StyleSheet, View } from 'react-native';

import { getLanguageHue, radius, useTheme } from '../theme';
import { AppText } from './AppText';

export function LanguageTile({ code }: { code: string }) {
  const { text: color, tint } = useTheme().hues[getLanguageHue(code)];
  const [primarySubtag = code] = code.split('-');
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <AppText
        variant="badge"
        allowFontScaling={false}
        style={[styles.code, { color, fontSize: primarySubtag.length > 2 ? 10 : 12 }]}
      >
        {primarySubtag.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  code: { fontWeight: '700' },
});
