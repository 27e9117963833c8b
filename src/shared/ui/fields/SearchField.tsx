import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/shared/theme';

import { TextInput } from './TextInput';
import { useFieldBoxStyle } from './useFieldBoxStyle';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { SurfaceContext } from '../layout/SurfaceContext';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, autoFocus, style }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  const isRaised = use(SurfaceContext) === 'page' && !isFocused;

  return (
    <Row style={[boxStyle, styles.box, isRaised && styles.raised, style]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textSecondary"
          accessibilityLabel={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  box: { paddingStart: spacing.sm, paddingEnd: 0, borderRadius: radii.button },
  raised: { borderColor: colors.card, boxShadow: shadows.control },
}));
