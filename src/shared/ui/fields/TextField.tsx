import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';
import { useFieldBoxStyle } from './useFieldBoxStyle';
import { Icon, type IconName } from '../display/Icon';
import { Row } from '../layout/Row';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'accessibilityLabel' | 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Draws the border of `warning` without a message. */
  isFlagged?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  warning,
  hint,
  style,
  icon,
  leading,
  trailing,
  isFlagged,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({
    isFocused,
    hasWarning: isFlagged || Boolean(warning),
    hasError: Boolean(error),
  });

  return (
    <FieldFrame {...{ label, isLabelHidden, error, warning, hint, style }}>
      <Row isLeftToRight={inputProps.isLeftToRight} style={boxStyle}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {leading}
        <TextInput
          {...inputProps}
          accessibilityLabel={label}
          accessibilityHint={error ?? warning ?? hint}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
