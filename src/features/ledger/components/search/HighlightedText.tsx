import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/shared/ui';

import { splitAtMatch } from '../../model/highlight';

interface HighlightedTextProps {
  text: string;
  query: string;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps) {
  const [before, match, after] = splitAtMatch(text, query);

  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={2} {...textProps}>
      {before}
      {match !== '' && (
        <Text variant="label" color="brand">
          {match}
        </Text>
      )}
      {after}
    </Text>
  );
}
