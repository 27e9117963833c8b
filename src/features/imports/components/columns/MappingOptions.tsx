import { useTranslation } from 'react-i18next';

import { PickerRow, SettingsGroup } from '@/shared/ui';

import type { MappingEditorProps } from './editorProps';
import { DATE_ORDERS, ROW_KINDS } from '../../model/mapping';

/** Another sheet or header row has other columns, so the server proposes their roles again. */
export function MappingOptions({ mapping, preview, onChange }: MappingEditorProps) {
  const { t } = useTranslation('imports');
  const hasDates = mapping.columnRoles.some((role) => role === 'date' || role === 'due_date');

  return (
    <SettingsGroup>
      <PickerRow
        label={t('columns.rowKind')}
        options={ROW_KINDS.map((value) => ({
          value,
          label: t(`rowKinds.${value}.label`),
          description: t(`rowKinds.${value}.hint`),
        }))}
        value={mapping.rowKind}
        onChange={(rowKind) => onChange({ ...mapping, rowKind })}
      />
      {preview.sheetNames.length > 1 && (
        <PickerRow
          label={t('columns.sheet')}
          options={preview.sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(mapping.sheetIndex)}
          onChange={(index) => onChange({ sheetIndex: Number(index) })}
        />
      )}
      <PickerRow
        label={t('columns.headerRow')}
        options={[
          { value: '0', label: t('columns.noHeader') },
          ...preview.headerCandidates.map(({ number, text }) => ({
            value: String(number),
            label: t('columns.row', { number }),
            description: text,
          })),
        ]}
        value={String(mapping.headerRowNumber)}
        onChange={(number) =>
          onChange({ sheetIndex: mapping.sheetIndex, headerRowNumber: Number(number) })
        }
      />
      {hasDates && (
        <PickerRow
          label={t('columns.dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`dateOrders.${value}`) }))}
          value={mapping.dateOrder}
          onChange={(dateOrder) => onChange({ ...mapping, dateOrder })}
        />
      )}
    </SettingsGroup>
  );
}
