import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';
import { PressableScale } from '../controls/PressableScale';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../text/Text';

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  icon?: IconName;
}

/** The closed state of a field whose value is chosen in a picker. */
export function PickerField({
  valueText,
  onPress,
  placeholder,
  icon,
  ...field
}: PickerFieldProps & { valueText: string | undefined; onPress: () => void }) {
  const boxStyle = useFieldBoxStyle({
    hasWarning: Boolean(field.warning),
    hasError: Boolean(field.error),
  });

  return (
    <FieldFrame {...field}>
      <PressableScale
        accessibilityLabel={valueText ? `${field.label}, ${valueText}` : field.label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyle, styles.row]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </PressableScale>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  value: { flexGrow: 1, flexShrink: 1 },
});
