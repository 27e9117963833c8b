import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';
import { radii, sizes, spacing, useTheme, type Tone } from '@/shared/theme';
import { Text } from '@/shared/ui';

const MAX_FONT_SCALE = 1.3;

export function DateTile({ date, tone }: { date: CalendarDate; tone: Tone }) {
  const language = useLanguage();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const textProps = {
    color: tone,
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text {...textProps} variant="row" weight="bold">
        {formatDate(date, language, 'day')}
      </Text>
      <Text {...textProps} variant="caption" weight="semibold" style={styles.month}>
        {formatDate(date, language, 'month')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.avatar,
    minHeight: sizes.avatar,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
  },
  month: { marginTop: -2 },
});
