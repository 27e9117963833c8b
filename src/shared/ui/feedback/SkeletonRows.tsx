import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/shared/theme';

import { Skeleton } from './Skeleton';
import { CardRow } from '../layout/CardRow';

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation('ui');

  return (
    <View accessible tabIndex={0} role="progressbar" aria-busy accessibilityLabel={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <CardRow key={index} index={index} rowCount={rowCount}>
          <View style={styles.row}>
            <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.full} />
            <View style={styles.texts}>
              <Skeleton width={index % 2 === 0 ? '80%' : '60%'} height={14} />
              <Skeleton width="45%" height={10} />
            </View>
            <Skeleton width={72} height={14} />
          </View>
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
