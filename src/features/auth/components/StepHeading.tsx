import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { IconBadge, Text, type IconName } from '@/shared/ui';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Introduces one of the steps between the sign-in screen and the ledger. */
export function StepHeading({ icon, title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} size={52} />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  texts: { gap: spacing.xxs },
});
