import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import { createStyles } from '@/shared/theme';

import { Row } from './Row';
import { LeafMark } from '../brand/LeafMark';
import { Pressable } from '../controls/Pressable';
import { Icon, type IconName } from '../display/Icon';
import { Skeleton } from '../feedback/Skeleton';
import { Amount } from '../text/Amount';
import { Text } from '../text/Text';

interface TotalCardProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  /** `null` while it is unknown. */
  amount: MinorUnits | null;
  currency: string;
  onPress?: () => void;
  testID?: string;
}

const Watermark = memo(LeafMark);

/** A screen's main figure. `children` overlap its bottom edge. */
export function TotalCard({
  icon,
  label,
  amount,
  currency,
  onPress,
  testID,
  children,
}: TotalCardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, Boolean(children) && styles.overlapped];

  const content = (
    <>
      <Watermark
        isSilhouette
        size={132}
        color="onTotalCard"
        opacity={0.1}
        style={styles.watermark}
      />
      <Row>
        <Icon name={icon} size={18} color="onTotalCard" />
        <Text variant="control" color="onTotalCard" style={styles.label}>
          {label}
        </Text>
      </Row>
      {amount === null ? (
        <View style={styles.skeleton}>
          <Skeleton width="55%" height={30} color="onTotalCard" />
        </View>
      ) : (
        <Amount amount={amount} currency={currency} variant="total" color="onTotalCard" />
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          role="button"
          testID={testID}
          onPress={() => onPress()}
          style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible testID={testID} style={cardStyle}>
          {content}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: 2,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.totalCard,
  },
  pressed: { opacity: 0.85 },
  overlapped: { paddingBottom: spacing.xxl + spacing.xs, marginBottom: -spacing.xxl },
  watermark: { position: 'absolute', top: -spacing.sm, end: spacing.xxs },
  skeleton: { opacity: 0.2, paddingVertical: spacing.xxs },
  label: { flexShrink: 1 },
}));
