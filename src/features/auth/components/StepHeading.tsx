import { View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Introduces one of the steps between the sign-in screen and the ledger. */
export function StepHeading({ icon, title, message }: StepHeadingProps) {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <Icon name={icon} size={26} color="onBrand" />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  heading: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  badge: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  texts: { gap: spacing.xxs },
}));
