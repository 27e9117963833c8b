import type { PropsWithChildren } from 'react';

import { Card, Text } from '@/shared/ui';

interface InsightCardProps {
  title: string;
  /** Shown below the content, or in its place. */
  note?: string | false;
}

export function InsightCard({ title, note, children }: PropsWithChildren<InsightCardProps>) {
  return (
    <Card>
      <Text variant="row" role="heading">
        {title}
      </Text>
      {children}
      {note && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
    </Card>
  );
}
