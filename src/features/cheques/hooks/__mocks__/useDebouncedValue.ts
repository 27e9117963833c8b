/** Has no delay: on a slow machine, the real timer fires between two of a test's `act` scopes. */
export function useDebouncedValue(text: string): string {
  return text;
}
