import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

import { LeafMark } from '../brand/LeafMark';

const GRADIENT_HEIGHT = 300;

export const ScreenBackground = memo(function ScreenBackground() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.pageTop} />
            <Stop offset="1" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <LeafMark isSilhouette size={220} opacity={0.04} style={styles.motif} />
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  motif: { position: 'absolute', top: -8, end: -16 },
});
