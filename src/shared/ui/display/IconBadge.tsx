import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme, type Tone } from '@/shared/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'brand', size = sizes.iconBadge }: IconBadgeProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
