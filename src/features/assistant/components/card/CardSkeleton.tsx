import { radii, sizes } from '@/shared/theme';
import { Card, Row, Skeleton } from '@/shared/ui';

export function CardSkeleton() {
  return (
    <Card aria-busy>
      <Skeleton height={14} width="55%" />
      <Row gap="sm">
        <Skeleton height={sizes.avatar} width={sizes.avatar} radius={radii.full} />
        <Skeleton height={18} width="45%" />
      </Row>
      <Skeleton height={sizes.touchTarget} radius={radii.input} />
    </Card>
  );
}
