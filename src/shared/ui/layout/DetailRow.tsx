import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A label and its value, for a padded Card. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row gap="md" justify="space-between">
      <Text variant="control" weight="regular" color="textSecondary" style={styles.label}>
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
  label: { maxWidth: '50%', flexShrink: 0 },
  value: { flexShrink: 1 },
});
