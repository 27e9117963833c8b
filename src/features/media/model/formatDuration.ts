/** Formats a duration as minutes and seconds: `1:05`. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
