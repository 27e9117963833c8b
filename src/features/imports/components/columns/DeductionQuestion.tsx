import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, Text } from '@/shared/ui';

import type { MappingEditorProps } from './editorProps';

export function DeductionQuestion({ mapping, onChange }: Omit<MappingEditorProps, 'preview'>) {
  const { t } = useTranslation('imports');

  return (
    <Card>
      <Text role="heading" variant="row">
        {t('deduction.question')}
      </Text>
      <Row isWrapping>
        {[true, false].map((alreadyDeducted) => (
          <Chip
            key={String(alreadyDeducted)}
            label={t(alreadyDeducted ? 'deduction.yes' : 'deduction.no')}
            isSelected={mapping.alreadyDeducted === alreadyDeducted}
            onPress={() => onChange({ ...mapping, alreadyDeducted })}
          />
        ))}
      </Row>
    </Card>
  );
}
