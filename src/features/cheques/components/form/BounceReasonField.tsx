import { useTranslation } from 'react-i18next';

import { BOUNCE_REASONS, type BounceReason } from '@/shared/lib/bounceReasons';
import { Chip, FieldFrame, Row } from '@/shared/ui';

interface BounceReasonFieldProps {
  value: BounceReason | null;
  onChange: (reason: BounceReason | null) => void;
}

export function BounceReasonField({ value, onChange }: BounceReasonFieldProps) {
  const { t } = useTranslation('cheques');

  return (
    <FieldFrame label={t('bounce.reason')}>
      <Row isWrapping role="radiogroup" accessibilityLabel={t('bounce.reason')}>
        {BOUNCE_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`bounce.reasons.${reason}`)}
            icon={reason === value ? 'checkmark' : undefined}
            isSelected={reason === value}
            onPress={() => onChange(reason === value ? null : reason)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
