import { View } from 'react-native';

import { createStyles } from '@/shared/theme';

import { PressableScale } from './PressableScale';
import { Icon } from '../display/Icon';

interface CheckboxProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
}

export function Checkbox({ value, onChange, accessibilityLabel }: CheckboxProps) {
  const styles = useStyles();

  return (
    <PressableScale
      role="checkbox"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="checkmark-sharp" size={16} color="onBrand" />}
      </View>
    </PressableScale>
  );
}

const BOX_SIZE = 22;

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  touchTarget: { padding: (sizes.touchTarget - BOX_SIZE) / 2 },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
