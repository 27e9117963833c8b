import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A label and its value, for a padded Card. A value that does not fit moves below. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row isWrapping gap="md" justify="space-between" style={styles.row}>
      <Text variant="control" weight="regular" color="textSecondary">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="control" align="end" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexShrink: 1 },
});
