import { useTranslation } from 'react-i18next';

import { CHEQUE_LOCATIONS, type Cheque, type ChequeLocation } from '@/shared/outbox';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Amount, PressableScale, Row, Text, useRowLayout } from '@/shared/ui';

import { sumCheques } from '../../model/totals';

interface LocationFilterProps {
  cheques: readonly Cheque[];
  value: ChequeLocation | null;
  onChange: (location: ChequeLocation | null) => void;
}

/** The total in each location. A tap lists only that location, and a second tap all of them. */
export function LocationFilter({ cheques, value, onChange }: LocationFilterProps) {
  const { t } = useTranslation('cheques');
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const styles = useStyles();
  const isNarrow = useRowLayout() === 'narrow';

  function renderLocation(location: ChequeLocation) {
    const matches = cheques.filter((cheque) => cheque.location === location);
    if (matches.length === 0) return null;
    const label = t('locationWithCount', {
      location: t(`locations.${location}`),
      chequeCount: matches.length,
    });
    const total = sumCheques(matches);
    const isSelected = location === value;

    return (
      <PressableScale
        key={location}
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={`${label}, ${formatAmount(total)}`}
        onPress={() => onChange(isSelected ? null : location)}
        style={[styles.tile, isNarrow && styles.narrowTile, isSelected && styles.selectedTile]}
      >
        <Text variant="caption" color={isSelected ? 'brand' : 'textSecondary'}>
          {label}
        </Text>
        <Amount amount={total} currency={currency} variant="label" weight="bold" />
      </PressableScale>
    );
  }

  if (cheques.every(({ location }) => location === 'in_hand')) return null;
  return (
    <Row isWrapping gap={isNarrow ? 'xxs' : 'xs'} align="stretch" style={styles.row}>
      {CHEQUE_LOCATIONS.map(renderLocation)}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { marginTop: spacing.xxs },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrowTile: { paddingHorizontal: 6 },
  selectedTile: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
