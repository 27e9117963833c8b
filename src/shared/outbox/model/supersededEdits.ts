import type { OutboxWrite } from './types';
import { getDefinition } from './writes';

type Edit = Extract<OutboxWrite, { changes: object }>;

export interface SupersededEdits {
  /** Edits without the fields that a later one sets. */
  trimmed: OutboxWrite[];
  /** Edits with no field left. */
  obsolete: OutboxWrite[];
}

/** Finds the edits that match `isCandidate` and would overwrite a later one that `isProtected`. */
export function findSupersededEdits(
  outbox: readonly OutboxWrite[],
  isCandidate: (write: OutboxWrite) => boolean,
  isProtected: (write: OutboxWrite) => boolean = () => true,
): SupersededEdits {
  const result: SupersededEdits = { trimmed: [], obsolete: [] };
  const laterFieldPaths = new Set<string>();

  for (const write of [...outbox].reverse()) {
    const editedId = getDefinition(write).getEditedId?.(write);
    if (editedId === undefined) continue;
    const fields = Object.entries((write as Edit).changes);
    const remainingFields = fields.filter(([name]) => !laterFieldPaths.has(`${editedId}/${name}`));
    if (isProtected(write)) fields.forEach(([name]) => laterFieldPaths.add(`${editedId}/${name}`));

    if (!isCandidate(write) || remainingFields.length === fields.length) continue;
    const changes = Object.fromEntries(remainingFields);
    if (remainingFields.length === 0) result.obsolete.push(write);
    else result.trimmed.push({ ...write, changes, isTrimmed: true } as Edit);
  }
  return result;
}
