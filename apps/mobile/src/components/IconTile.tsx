import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme, type HueName } from '../theme';

interface IconTileProps {
  icon: LucideIcon;
  hue?: HueName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon: Icon, hue = 'blue', size = 44, isRound = false }: IconTileProps) {
  const { text: color, tint } = useTheme().hues[hue];
  const borderRadius = size / (isRound ? 2 : 4);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}
    >
      <Icon size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
