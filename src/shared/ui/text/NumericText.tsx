import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { isolateLeftToRight } from '@/shared/lib/bidi';
import { interTypeface, MAX_FONT_SCALE, selectTypeface, useTheme } from '@/shared/theme';

import { estimateTextWidth } from './estimateTextWidth';
import { Text, type TextProps } from './Text';

export interface NumericTextProps extends Omit<TextProps, 'children' | 'style'> {
  children: string;
}

const ALIGN_SELF = { start: 'auto', center: 'center', end: 'auto' } as const;

/** One left-to-right line of tabular digits that shrinks to fit instead of truncating. */
export function NumericText({
  variant = 'row',
  align = 'start',
  children,
  ...textProps
}: NumericTextProps) {
  const { isRtl } = useTheme();
  // Digits have no descenders, so they keep Inter's shorter lines in every language.
  const { fontSize, lineHeight } = selectTypeface(children, interTypeface).typography[variant];
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  // The container's width must not depend on the reduced font size, or the layout would loop.
  const fullWidth = estimateTextWidth(children, fontSize * Math.min(fontScale, MAX_FONT_SCALE));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    const isConstrained = layout.width > 0 && Math.ceil(layout.width) < fullWidth;
    setAvailableWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.container,
        { width: fullWidth, alignSelf: ALIGN_SELF[align] },
        align === 'end' && styles.endAligned,
      ]}
    >
      <Text
        {...textProps}
        variant={variant}
        align={align}
        numberOfLines={1}
        style={[
          styles.digits,
          { lineHeight, fontSize: fontSize * Math.min(1, availableWidth / fullWidth) },
        ]}
      >
        {isRtl ? isolateLeftToRight(children) : children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexShrink: 1 },
  endAligned: { marginStart: 'auto' },
  digits: { fontVariant: ['tabular-nums'] },
});
