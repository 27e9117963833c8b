/** Compares by code unit: on Hermes, `localeCompare` makes a slow native call for each pair. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
