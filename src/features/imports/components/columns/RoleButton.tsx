import { View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { Icon, PressableScale, Text } from '@/shared/ui';

interface RoleButtonProps {
  label: string;
  columnName: string;
  isUsed: boolean;
  /** Whether the owner is asked to check this column. */
  isQuestioned: boolean;
  onPress: () => void;
}

export function RoleButton({ label, columnName, isUsed, isQuestioned, onPress }: RoleButtonProps) {
  const styles = useStyles();
  const roleColor = isUsed ? 'brand' : 'textSecondary';
  const color = isQuestioned ? 'warning' : roleColor;

  return (
    <PressableScale
      accessibilityLabel={`${columnName}: ${label}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isUsed && styles.used, isQuestioned && styles.questioned]}>
        <Text variant="tag" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={12} color={color} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', alignItems: 'flex-start' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  used: { backgroundColor: colors.brandTint },
  questioned: { backgroundColor: colors.warningTint },
  label: { flexShrink: 1 },
}));
