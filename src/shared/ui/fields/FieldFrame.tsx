import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorName } from '@/shared/theme';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';

export interface FieldProps {
  /** Also the control's accessibility label. */
  label: string;
  isLabelHidden?: boolean;
  /** One message is shown: `error`, else `warning`, else `hint`. */
  error?: string;
  warning?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

function getMessage({ error, warning, hint }: FieldProps): { text?: string; color: ColorName } {
  if (error) return { text: error, color: 'error' };
  if (warning) return { text: warning, color: 'warning' };
  return { text: hint, color: 'textSecondary' };
}

/** Puts a label above any control and a message below it. */
export function FieldFrame({ children, ...field }: PropsWithChildren<FieldProps>) {
  const message = getMessage(field);
  useAnnouncement(field.error);

  return (
    <View style={[styles.frame, field.style]}>
      {!field.isLabelHidden && (
        <Text variant="label" color="textSecondary" style={styles.text}>
          {field.label}
        </Text>
      )}
      {children}
      {message.text ? (
        <Text
          role={field.error ? 'alert' : undefined}
          variant="secondary"
          color={message.color}
          style={styles.text}
        >
          {message.text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  text: { paddingHorizontal: spacing.xxs },
});
