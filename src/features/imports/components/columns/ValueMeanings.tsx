import { useTranslation } from 'react-i18next';

import { PickerRow, SettingsGroup } from '@/shared/ui';

import type { MappingEditorProps } from './editorProps';
import { useColumnName } from '../../hooks/useColumnName';
import { getValueMeaning, setValueMeaning, VALUE_MEANINGS } from '../../model/mapping';

/** Lists the values of each side or status column, with what each does to its row. */
export function ValueMeanings({ mapping, preview, onChange }: MappingEditorProps) {
  const { t } = useTranslation('imports');
  const getColumnName = useColumnName(preview);
  const options = VALUE_MEANINGS.filter(
    (meaning) => meaning !== 'credit' || mapping.rowKind !== 'cheque',
  ).map((value) => ({ value, label: t(`valueMeanings.${value}`) }));

  return preview.columns.map(
    ({ values }, index) =>
      values.length > 0 && (
        <SettingsGroup key={index} title={t('columns.values', { column: getColumnName(index) })}>
          {values.map((value) => (
            <PickerRow
              key={value}
              label={value || t('columns.emptyValue')}
              options={options}
              value={getValueMeaning(mapping, value)}
              onChange={(meaning) => onChange(setValueMeaning(mapping, value, meaning))}
            />
          ))}
        </SettingsGroup>
      ),
  );
}
