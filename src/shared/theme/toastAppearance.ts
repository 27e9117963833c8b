/** The native toast is drawn outside React, so one appearance serves both themes. */
export const toastAppearance = {
  backgroundColor: '#2A3A52',
  textColor: '#FFFFFF',
  actionColor: '#4ADE80',
  durationMs: 6000,
  maxLineCount: 3,
};
