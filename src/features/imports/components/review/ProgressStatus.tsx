import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/shared/theme';
import { Card, Row, SkeletonRows, Text } from '@/shared/ui';

export function ProgressStatus({ message }: { message: string }) {
  const { colors } = useTheme();

  return (
    <>
      <Card>
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text role="status" variant="row" style={styles.message}>
            {message}
          </Text>
        </Row>
      </Card>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
