import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from '../text/Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];

  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text
          variant="tag"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tint as wide as the label inside a column that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
