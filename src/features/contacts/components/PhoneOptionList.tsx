import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { FieldFrame, IconBadge, ListRow, type PhoneValue } from '@/shared/ui';

import type { PhoneOption } from '../model/phoneOptions';

/** Android reports these in English in every language. */
const STANDARD_LABELS = ['mobile', 'home', 'work', 'other'] as const;

interface PhoneOptionListProps {
  options: readonly PhoneOption[];
  onSelect: (phone: PhoneValue) => void;
}

/** Inline, because iOS cannot present a sheet while its contact picker is being dismissed. */
export function PhoneOptionList({ options, onSelect }: PhoneOptionListProps) {
  const { t } = useTranslation('contacts');
  const styles = useStyles();

  function translateLabel(label: string) {
    const standardLabel = STANDARD_LABELS.find((candidate) => candidate === label);
    return standardLabel ? t(`labels.${standardLabel}`) : label;
  }

  return (
    <FieldFrame label={t('choosePhone')}>
      <View style={styles.list}>
        {options.map(({ value, displayText, label }) => (
          <ListRow
            key={displayText}
            isCompact
            title={displayText}
            subtitle={translateLabel(label)}
            leading={<IconBadge icon="call-outline" />}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  list: {
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
}));
