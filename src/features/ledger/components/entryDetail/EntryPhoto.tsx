import { RecordPhoto } from '@/features/attachments';

import type { EntryDetail } from '../../api/entryDetailQueries';

export function EntryPhoto({ entry, earlierVersions }: EntryDetail) {
  // The server moves the photo to a replacement. Until it has one, an earlier version has the photo.
  const versions = [entry, ...earlierVersions];
  const photoOwner =
    versions.find(({ revision }) => revision > 0) ?? earlierVersions.at(-1) ?? entry;

  return (
    <RecordPhoto
      entryId={photoOwner.id}
      customerId={entry.customerId}
      isUndone={entry.undoneAt !== null}
    />
  );
}
