import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/shared/services';
import { useTheme } from '@/shared/theme';
import { Button, ModalSheet } from '@/shared/ui';

export function DatePicker(props: DatePickerProps) {
  const { title, value, maximumDate, onSelect, onDismiss } = props;
  const { t } = useTranslation('common');
  const { colors, isDark, radii, spacing } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitDate() {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={submitDate} />}
    >
      <input
        ref={inputRef}
        required
        type="date"
        aria-label={title}
        defaultValue={value}
        max={maximumDate}
        style={{
          padding: spacing.md,
          border: 0,
          borderRadius: radii.input,
          font: '1rem system-ui',
          color: colors.text,
          background: colors.inputFill,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </ModalSheet>
  );
}
