import { useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/shared/theme';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useListContentStyle } from './useListContentStyle';

interface ScrollScreenProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'refreshControl'
> {
  header?: ReactNode;
  footer?: ReactNode;
}

/** A form or detail screen. The focused input stays above the keyboard and the pinned `footer`. */
export function ScrollScreen({
  header,
  footer,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollScreenProps) {
  const contentStyle = useListContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[contentStyle, styles.content, contentContainerStyle]}
      />
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.sm },
});
