import { View } from 'react-native';

import { isRightToLeft, type Language } from '@/shared/i18n';
import { isolateText } from '@/shared/lib/bidi';
import { useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

const LINK_PATTERN = /^https?:\/\//;

/** Aligns a message by its own `language`. As in a chat, each line has its own direction. */
export function MessageText({ text, language }: { text: string; language: Language }) {
  const align = isRightToLeft(language) === useTheme().isRtl ? 'start' : 'end';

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
          >
            {isolateText(line)}
          </Text>
        );
      })}
    </View>
  );
}
