import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/shared/theme';

import { useAnnouncement } from './useAnnouncement';
import type { ButtonAction } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { TextLink } from '../controls/TextLink';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../text/Text';

const DEFAULT_ICONS = {
  error: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  brand: 'checkmark-circle',
} as const;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Omit<ButtonAction, 'icon'>;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, message, title, icon, action, onDismiss, style }: BannerProps) {
  const { t } = useTranslation('common');
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : 'status'} style={styles.texts}>
          {title ? (
            <Text variant="control" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="control" weight="regular">
            {message}
          </Text>
        </View>
        {action && <TextLink label={action.label} color={tone} onPress={action.onPress} />}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            variant="plain"
            color="textSecondary"
            accessibilityLabel={t('dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  // The action shares the line with a short message and wraps below a long one.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  dismissButton: { margin: -spacing.sm, marginStart: 0 },
});
