import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radius, spacing } from '../../theme';

const DOT_SIZE = 8;
const LINE_WIDTH = 2;
const CONTENT_INSET = DOT_SIZE + spacing.md;

interface TimelineRowProps {
  timestamp: string;
  /** Of the row above. Absent for the first row. */
  previousTimestamp?: string;
  children: ReactNode;
}

function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return 'Today';
  if (isYesterday(timestamp)) return 'Yesterday';
  return format(timestamp, isThisYear(timestamp) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
}

/** One entry beside the timeline, under its day's heading if it is the day's first. */
export function TimelineRow({ timestamp, previousTimestamp, children }: TimelineRowProps) {
  const styles = useStyles();
  const startsDay = !previousTimestamp || !isSameDay(timestamp, previousTimestamp);

  return (
    <View>
      <View style={[styles.line, !previousTimestamp && styles.firstLine]} />
      {startsDay && (
        <View style={styles.heading}>
          <View style={styles.dot} />
          <AppText role="heading" variant="secondary" style={styles.day}>
            {formatDay(timestamp)}
          </AppText>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (DOT_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.separator,
  },
  firstLine: { top: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 2,
    paddingBottom: 10,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
  day: { flex: 1, fontWeight: '600' },
  content: { paddingLeft: CONTENT_INSET, paddingBottom: 10 },
}));
