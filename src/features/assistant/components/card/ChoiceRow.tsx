import type { PropsWithChildren } from 'react';

import type { Draft } from '@/features/drafts';
import { Row } from '@/shared/ui';

import { PhotoCrop } from './PhotoCrop';
import { listChoices, type Choice } from '../../model/choices';

interface ChoiceRowProps extends PropsWithChildren {
  draft: Draft;
  field: Choice['field'];
}

/** The chips of one field, after each part of the photo from which its choices were read. */
export function ChoiceRow({ draft, field, children }: ChoiceRowProps) {
  const { media } = draft;
  const boxes = listChoices(draft, field).flatMap((choice) => choice.box ?? []);
  const boxesByKey = new Map(boxes.map((box) => [JSON.stringify(box), box]));

  return (
    <Row isWrapping align="stretch">
      {media &&
        [...boxesByKey].map(([key, box]) => <PhotoCrop key={key} media={media} box={box} />)}
      {children}
    </Row>
  );
}
