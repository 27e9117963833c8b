import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import {
  CATEGORY_RULES,
  DEFAULT_CATEGORIES,
  getCategoryName,
  getCategoryRule,
  PAYMENT_METHODS,
} from '@/shared/lib/entryCategories';
import { useIsOwner } from '@/shared/session';
import { radii, spacing } from '@/shared/theme';
import { ActionMenu, Chip, Row, useRowLayout } from '@/shared/ui';

import { createClassification, OTHER_CATEGORIES, type Classification } from '../../model/entryForm';

interface CategoryChipsProps extends Classification {
  onChange: (classification: Classification) => void;
}

/** A chip for each everyday choice, and "Other" for the remaining categories. */
export const CategoryChips = memo(function CategoryChips({
  onChange,
  ...value
}: CategoryChipsProps) {
  const { t } = useTranslation(['ledger', 'entries']);
  const isOwner = useIsOwner();
  const isWide = useRowLayout() === 'regular';
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { type, category } = value;
  const isOther = category !== DEFAULT_CATEGORIES[type];
  // A chip keeps a category that has a payment method, and resets any other to the default.
  const base = getCategoryRule(value).hasPaymentMethod ? value : createClassification(type);
  const choices = getCategoryRule(base).hasPaymentMethod
    ? PAYMENT_METHODS.map((paymentMethod) => ({ ...base, paymentMethod }))
    : [base];

  function renderChoice(choice: Classification) {
    const isSelected = choice.category === category && choice.paymentMethod === value.paymentMethod;
    return (
      <Chip
        key={choice.paymentMethod ?? choice.category}
        label={
          choice.paymentMethod
            ? t(`entries:paymentMethods.${choice.paymentMethod}`)
            : t('quickEntry.sale')
        }
        icon={isSelected && isWide ? 'checkmark' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(choice)}
        style={styles.chip}
      />
    );
  }

  return (
    <>
      <Row
        isWrapping
        gap={isWide ? 'xs' : 'xxs'}
        role="radiogroup"
        accessibilityLabel={t('quickEntry.category')}
      >
        {choices.map(renderChoice)}
        <Chip
          hasChevron
          label={
            isOther ? t(`entries:categories.${getCategoryName(value)}`) : t('quickEntry.other')
          }
          isSelected={isOther}
          onPress={() => setIsMenuVisible(true)}
          style={styles.chip}
        />
      </Row>
      <ActionMenu
        title={t('quickEntry.category')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[...OTHER_CATEGORIES[type]]
          .filter((option) => isOwner || !CATEGORY_RULES[option].isOwnerOnly)
          .map((option) => ({
            ...CATEGORY_APPEARANCES[option],
            label: t(`entries:categories.${option}`),
            description: t(`quickEntry.categoryHints.${option}`),
            onPress: () => onChange(createClassification(type, option)),
          }))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs, borderRadius: radii.full },
});
