import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_APPEARANCES } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { CardRow, EmptyState, IconBadge, ListRow, SectionHeader } from '@/shared/ui';

import { useExampleName } from '../hooks/useExampleName';
import { ENTRY_CARD_TYPES } from '../model/cardTypes';

/** The empty state. */
export function Examples({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation('assistant');
  const name = useExampleName(useLanguage());

  return (
    <View style={styles.container}>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
      <SectionHeader title={t('empty.examplesTitle')} />
      {ENTRY_CARD_TYPES.map((type, index) => {
        const example = t(`empty.examples.${type}`, { name });
        return (
          <CardRow key={type} index={index} rowCount={ENTRY_CARD_TYPES.length} dividerInset="icon">
            <ListRow
              isCompact
              leading={<IconBadge {...ENTRY_APPEARANCES[type]} />}
              title={example}
              onPress={() => onSelect(removeInvisibleMarks(example))}
            />
          </CardRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
