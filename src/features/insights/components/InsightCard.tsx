import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/shared/ui';

interface InsightCardProps {
  title: string;
  actions?: ReactNode;
  /** Shown below the content, or in its place. */
  note?: string | false;
}

export function InsightCard({
  title,
  actions,
  note,
  children,
}: PropsWithChildren<InsightCardProps>) {
  return (
    <Card>
      <Row>
        <Text variant="row" role="heading" style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
      {note && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
