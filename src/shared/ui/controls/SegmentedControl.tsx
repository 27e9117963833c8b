import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, type Tone } from '@/shared/theme';

import { getMinCellWidth } from './getMinCellWidth';
import { PressableScale } from './PressableScale';
import { Text } from '../text/Text';

interface SegmentedControlProps<Value extends string> {
  /** `tone` colours an option's label while it is selected. */
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const minWidth = getMinCellWidth(options.length);

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? (option.tone ?? 'text') : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input + SEGMENT_INSET,
    backgroundColor: colors.inputFill,
  },
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.selectedSegment },
}));
