import { getBalanceChange } from '@/shared/lib/entryCategories';
import { sumAmounts, type MinorUnits } from '@/shared/lib/money';

import { getLine, LINE_NAMES, LINES, type Line, type LineFields } from './lines';

/** The sum of one member's entries that belong to one line. */
export interface EntryGroup extends LineFields {
  firstCreatedBy: string;
  amount: MinorUnits;
  entryCount: number;
}

export interface Figure {
  amount: MinorUnits;
  entryCount: number;
}

export type Figures = Record<Line, Figure>;

export interface MemberFigures {
  memberId: string;
  figures: Figures;
  entryCount: number;
}

export interface DaySummary {
  figures: Figures;
  /** The most cash first. */
  members: MemberFigures[];
}

function countEntries(groups: readonly EntryGroup[]): number {
  return groups.reduce((count, group) => count + group.entryCount, 0);
}

/** Every one of `entries` must belong to `line`. */
export function sumLine(
  line: Line,
  entries: readonly (LineFields & { amount: MinorUnits })[],
): MinorUnits {
  return sumAmounts(entries.map((entry) => LINES[line].sign * getBalanceChange(entry)));
}

function computeFigures(groups: readonly EntryGroup[]): Figures {
  const figures = LINE_NAMES.map((line): [Line, Figure] => {
    const lineGroups = groups.filter((group) => getLine(group) === line);
    return [line, { amount: sumLine(line, lineGroups), entryCount: countEntries(lineGroups) }];
  });
  return Object.fromEntries(figures) as Figures;
}

export function summarizeDay(allGroups: readonly EntryGroup[]): DaySummary {
  const groups = allGroups.filter((group) => getLine(group) !== null);
  const members = [...new Set(groups.map((group) => group.firstCreatedBy))].map((memberId) => {
    const memberGroups = groups.filter((group) => group.firstCreatedBy === memberId);
    return {
      memberId,
      figures: computeFigures(memberGroups),
      entryCount: countEntries(memberGroups),
    };
  });
  members.sort((first, second) => second.figures.cash.amount - first.figures.cash.amount);
  return { figures: computeFigures(groups), members };
}
