import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/shared/theme';

import { Button, type ButtonAction } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const diameter = useIsShortWindow() ? 72 : 112;

  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { width: diameter, height: diameter }]}>
        <View style={[styles.circle, { backgroundColor }]} />
        <View style={[styles.circle, styles.innerCircle, { backgroundColor }]} />
        <Icon name={icon} size={diameter / 3} color={tone} />
      </View>
      <Text role="heading" variant="section" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} style={styles.button} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" size="small" />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  circle: { position: 'absolute', inset: 0, borderRadius: radii.full, opacity: 0.07 },
  innerCircle: { inset: '14%', opacity: 0.1 },
  text: { width: '100%', maxWidth: 336, paddingHorizontal: spacing.xs },
  actions: { maxWidth: '100%', alignItems: 'center', gap: spacing.xxs, marginTop: spacing.sm },
  button: { minWidth: 160, paddingHorizontal: spacing.lg },
}));
