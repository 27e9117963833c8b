import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, motion } from '@/shared/theme';

import type { CenteredFrame } from '../../model/photoLayout';

interface MarkedPageProps {
  uri: string;
  page: CenteredFrame;
  marker: CenteredFrame | null;
}

/** The photo, which slides to its offset. Its parent must centre it. */
export function MarkedPage({ uri, page, marker }: MarkedPageProps) {
  const styles = useStyles();
  const { width, height, offsetX, offsetY } = page;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX },
      { translateY: withTiming(offsetY, { duration: motion.entranceDurationMs }) },
    ],
  }));

  return (
    <Animated.View style={[styles.page, { width, height }, offsetStyle]}>
      <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
      {marker && (
        <View
          testID="line-marker"
          style={[
            styles.marker,
            {
              width: marker.width,
              height: marker.height,
              transform: [{ translateX: marker.offsetX }, { translateY: marker.offsetY }],
            },
          ]}
        >
          <View style={styles.highlight} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  page: { alignItems: 'center', justifyContent: 'center' },
  marker: {
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.chartWarning,
    overflow: 'hidden',
  },
  highlight: { flex: 1, backgroundColor: colors.chartWarning, opacity: 0.16 },
}));
