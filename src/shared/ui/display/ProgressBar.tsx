import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/shared/theme';

interface ProgressBarProps {
  /** From 0 to 1. A value outside that range is clamped. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ progress, accessibilityLabel, tone = 'brand' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const percentage = progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.full },
}));
