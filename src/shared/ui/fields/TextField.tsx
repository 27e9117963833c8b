import { useState, type ReactNode } from 'react';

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
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({
    isFocused,
    hasWarning: Boolean(warning),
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
        />
      </Row>
    </FieldFrame>
  );
}
