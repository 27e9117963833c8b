import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { isolateText } from '@/shared/lib/bidi';
import { createStyles, MAX_FONT_SCALE, sizes } from '@/shared/theme';
import { Card, PickerSheet, Text } from '@/shared/ui';

import type { MappingEditorProps } from './editorProps';
import { RoleButton } from './RoleButton';
import { useColumnName } from '../../hooks/useColumnName';
import { listColumnRoles, setColumnRole, type ColumnRole } from '../../model/mapping';

/** In points, at a font scale of 1. All rows need one width per column. */
const CHARACTER_WIDTH = 7.4;
const CELL_INSET = 10;
/** In characters: the padding and the chevron of a role's button. */
const BUTTON_INSET = 4.5;
const MAX_CHARACTER_COUNT = 18;

/** The file's first rows, under a button for the role of each column. */
export function ColumnTable({ mapping, preview, onChange }: MappingEditorProps) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const getColumnName = useColumnName(preview);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function getRoleName(role: ColumnRole | 'unused') {
    const isBalance = mapping.rowKind === 'balance' || mapping.rowKind === 'running_balance';
    return role === 'amount' && isBalance ? 'balance' : role;
  }

  const hasHeader = mapping.headerRowNumber > 0;
  const columns = preview.columns.map(({ header, cells }, index) => {
    const role = mapping.columnRoles[index];
    const label = t(`roles.${getRoleName(role ?? 'unused')}.label`);
    const texts = hasHeader ? [header, ...cells] : cells;
    const length = Math.max(label.length + BUTTON_INSET, ...texts.map((text) => text.length));
    const width = Math.min(length, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale + CELL_INSET;
    return { label, texts, isUsed: Boolean(role), style: [styles.cell, { width }] };
  });

  return (
    <Card isPadded={false}>
      <ScrollView
        horizontal
        contentContainerStyle={styles.content}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View style={styles.table}>
          <View style={styles.roles}>
            {columns.map(({ label, isUsed, style }, index) => (
              <View key={index} style={style}>
                <RoleButton
                  label={label}
                  columnName={getColumnName(index)}
                  isUsed={isUsed}
                  isQuestioned={preview.questions.some(({ columnIndex }) => columnIndex === index)}
                  onPress={() => setEditedIndex(index)}
                />
              </View>
            ))}
          </View>
          {columns[0]?.texts.map((_, rowIndex) => {
            const isHeader = hasHeader && rowIndex === 0;
            return (
              <View key={rowIndex} style={styles.row}>
                {columns.map(({ texts, isUsed, style }, index) => (
                  <Text
                    key={index}
                    variant={isHeader ? 'label' : 'secondary'}
                    color={isUsed && !isHeader ? 'text' : 'textSecondary'}
                    numberOfLines={1}
                    style={style}
                  >
                    {isolateText(texts[rowIndex] ?? '')}
                  </Text>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
      {contentWidth > viewportWidth + sizes.touchTarget && (
        <Text variant="secondary" color="textSecondary" align="center" style={styles.hint}>
          {t('columns.more')}
        </Text>
      )}
      {editedIndex !== null && (
        <PickerSheet
          isVisible
          title={getColumnName(editedIndex)}
          options={['unused' as const, ...listColumnRoles(mapping)].map((role) => ({
            value: role,
            label: t(`roles.${getRoleName(role)}.label`),
            description: t(`roles.${getRoleName(role)}.hint`),
          }))}
          value={mapping.columnRoles[editedIndex] ?? 'unused'}
          onSelect={(role) =>
            onChange(setColumnRole(mapping, editedIndex, role === 'unused' ? null : role))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  table: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  roles: { flexDirection: 'row', paddingVertical: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  hint: { paddingBottom: spacing.xs },
  cell: { flexGrow: 1, paddingHorizontal: spacing.xxs },
}));
