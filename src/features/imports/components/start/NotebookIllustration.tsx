import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStyles, useTheme } from '@/shared/theme';

const HEIGHT = 132;
const VIEWFINDER_PATH =
  'M34 34V22q0-8 8-8h12M186 14h12q8 0 8 8v12M206 98v12q0 8-8 8h-12M54 118H42q-8 0-8-8V98';
const NAME_PATHS = [
  'M66 0q3-7 6 0t6 0 6 0 6 0m6 0q3-6 6 0t6 0 6 0',
  'M66 0q3-6 6 0t6 0 6 0m6 0q3-7 6 0t6 0 6 0 6 0 6 0',
  'M66 0q3-7 6 0t6 0 6 0 6 0 6 0',
];
const AMOUNT_PATH = 'M150 0h22';

/** A handwritten page inside a camera's viewfinder. */
export function NotebookIllustration() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={240} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-3 120 66)">
          <Rect x={52} y={25} width={136} height={82} rx={8} fill={colors.card} />
          {NAME_PATHS.map((path, index) => (
            <G key={path} transform={`translate(0 ${42 + index * 22})`}>
              <Path d="M52 9h136" stroke={colors.border} />
              <Path d={path} stroke={colors.textSecondary} strokeWidth={1.6} />
              <Path d={AMOUNT_PATH} stroke={colors.brand} strokeWidth={5} />
            </G>
          ))}
        </G>
        <Path d={VIEWFINDER_PATH} stroke={colors.brand} strokeWidth={3} />
        <Circle cx={188} cy={100} r={12} fill={colors.brand} />
        <Path d="m183 100 4 4 6-8" stroke={colors.onBrand} strokeWidth={2.4} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { alignItems: 'center', borderRadius: radii.button, backgroundColor: colors.brandTint },
}));
