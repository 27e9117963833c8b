import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '@/shared/theme';
import { Icon, Pressable, Text } from '@/shared/ui';

import type { BannerContent } from '../model/bannerContent';

export function SyncBanner({ message, icon, tone }: BannerContent) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useTheme().colors[`${tone}Tint`];

  return (
    <Pressable
      role="button"
      aria-live="polite"
      accessibilityLabel={message}
      accessibilityHint={t('banner.hint')}
      hitSlop={{ bottom: spacing.xs }}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, { backgroundColor, paddingTop }]}
    >
      {({ pressed }) => (
        <View style={[styles.content, pressed && styles.pressed]}>
          <Icon name={icon} size={16} color={tone} />
          <Text
            variant="label"
            color={tone}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.message}
          >
            {message}
          </Text>
          <Icon name="chevron-forward" size={14} color={tone} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Above the screen, whose top padding completes the touch target through `hitSlop`.
  banner: { zIndex: 1 },
  content: {
    minHeight: sizes.touchTarget - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
  },
  pressed: { opacity: 0.6 },
  message: { flexShrink: 1 },
});
