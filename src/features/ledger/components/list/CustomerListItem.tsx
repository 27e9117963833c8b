import { memo, type ComponentProps } from 'react';

import { CardRow, useRowLayout } from '@/shared/ui';

import { CustomerRow } from './CustomerRow';

interface CustomerListItemProps extends ComponentProps<typeof CustomerRow> {
  index: number;
  rowCount: number;
}

/** A write renders only its customer's row, and the frame of each row that it moves. */
export const CustomerListItem = memo(function CustomerListItem({
  index,
  rowCount,
  ...rowProps
}: CustomerListItemProps) {
  const dividerInset = useRowLayout() === 'regular' ? 'avatar' : 'text';

  return (
    <CardRow index={index} rowCount={rowCount} dividerInset={dividerInset}>
      <CustomerRow {...rowProps} />
    </CardRow>
  );
});
