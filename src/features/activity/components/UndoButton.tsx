import { useTranslation } from 'react-i18next';

import { createStyles } from '@/shared/theme';
import { Icon, PressableScale, Text } from '@/shared/ui';

interface UndoButtonProps {
  /** Tells a screen reader which entry the button undoes. */
  description: string;
  onPress: () => void;
}

export function UndoButton({ description, onPress }: UndoButtonProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={`${t('undo')}: ${description}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="arrow-undo-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {t('undo')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    width: sizes.button,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: spacing.md,
    padding: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
}));
