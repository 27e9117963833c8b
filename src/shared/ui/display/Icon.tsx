import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useTheme, type ColorName } from '@/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

// `backspace` is absent because keypads stay left-to-right. A mirrored `undo` reads as redo.
const DIRECTIONAL_ICON_PATTERN =
  /^((arrow|chevron|caret)-(back|forward)|send|log-in|log-out|enter|exit|open)/;

/** Decorative: the control or the text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors, isRtl } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && DIRECTIONAL_ICON_PATTERN.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
