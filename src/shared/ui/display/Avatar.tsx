import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '@/shared/theme';

import { getInitials } from './getInitials';
import { useRowLayout } from '../layout/useRowLayout';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  size?: number;
}

function hashName(name: string): number {
  return [...name].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

/** Decorative, so it is omitted when very large text needs the width. */
export function Avatar({ name, size = sizes.avatar }: AvatarProps) {
  const { avatarColors } = useTheme();
  const colors = avatarColors[hashName(name) % avatarColors.length];
  const isStacked = useRowLayout() === 'stacked';

  if (isStacked) return null;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors?.background }]}
    >
      <Text
        weight="bold"
        align="center"
        allowFontScaling={false}
        style={{ color: colors?.text, fontSize: size * 0.35, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { justifyContent: 'center', borderRadius: radii.full },
});
