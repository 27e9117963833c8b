import { IconBadge } from '@/shared/ui';

import { ENTRY_APPEARANCES, getEntryKind, type Entry } from '../model/entry';

export function EntryBadge({ entry, size }: { entry: Entry; size?: number }) {
  const { icon, tone } = ENTRY_APPEARANCES[entry.undoneAt ? 'undone' : getEntryKind(entry)];
  return <IconBadge icon={icon} tone={tone} size={size} />;
}
