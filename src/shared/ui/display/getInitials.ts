import { hasRightToLeftText } from '@/shared/lib/bidi';

/** Arabic and Hebrew names get one letter, because two would be read as a word. */
export function getInitials(name: string): string {
  const [first = '', second = ''] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (hasRightToLeftText(first + second) ? first : first + second).toUpperCase();
}
