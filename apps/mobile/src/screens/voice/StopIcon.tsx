import type { LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Rect } from 'react-native-svg';

/** A filled square that fits the `icon` props, whose Lucide type is a forwardRef component. */
export const StopIcon = forwardRef<Svg, LucideProps>(function StopIcon({ size, color }, ref) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <Rect x={4} y={4} width={16} height={16} rx={3} fill={color} />
    </Svg>
  );
});
