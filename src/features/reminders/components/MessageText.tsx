import { View } from 'react-native';

import { isRightToLeft, type Language } from '@/shared/i18n';
import { useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

const LINK_PATTERN = /^https?:\/\//;

/** Lays a message out in the direction of its own `language`, which can differ from the app's. */
export function MessageText({ text, language }: { text: string; language: Language }) {
  const isRtlMessage = isRightToLeft(language);
  const align = isRtlMessage === useTheme().isRtl ? 'start' : 'end';

  return (
    <View accessible accessibilityLanguage={language}>
      {text.split('\n').map((line, index) => {
        const isLink = LINK_PATTERN.test(line);
        return (
          <Text
            key={index}
            align={align}
            color={isLink ? 'info' : 'text'}
            numberOfLines={isLink ? 1 : undefined}
            style={{ writingDirection: isRtlMessage && !isLink ? 'rtl' : 'ltr' }}
          >
            {line}
          </Text>
        );
      })}
    </View>
  );
}
