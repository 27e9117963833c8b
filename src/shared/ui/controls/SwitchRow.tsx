import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, motion, useTheme } from '@/shared/theme';

import type { IconName } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so its track is drawn instead of nesting a second control. */
export function SwitchRow({ label, value, onChange, description, icon }: SwitchRowProps) {
  const styles = useStyles();
  const checkedOffset = useTheme().isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbOffset = value ? checkedOffset : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <ListRow
      isCompact={!description}
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      leading={icon && <IconBadge icon={icon} />}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  track: {
    boxSizing: 'content-box',
    width: THUMB_SIZE + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.control,
  },
}));
