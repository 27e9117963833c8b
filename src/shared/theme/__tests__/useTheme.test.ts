import { act, renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { i18n } from '@/shared/i18n';
import { updatePreferences } from '@/shared/preferences';

import { createStyles, ThemeProvider, useTheme } from '..';

beforeEach(async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await updatePreferences({ appearance: 'system' });
  await i18n.changeLanguage('en');
});

test('the theme follows the system appearance by default', () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });

  expect(result.current.isDark).toBe(true);
});

test('the appearance preference overrides the system appearance', async () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });

  await act(() => updatePreferences({ appearance: 'light' }));

  expect(result.current.isDark).toBe(false);
});

test('a change to Arabic selects Rubik without letter spacing', async () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });

  await act(() => i18n.changeLanguage('ar'));

  expect(result.current.typography.title).toMatchObject({
    fontFamily: expect.stringContaining('Rubik'),
    letterSpacing: 0,
  });
});

test('styles are built once for all components that share a theme', () => {
  const buildStyles = jest.fn(({ colors }) => ({ card: { backgroundColor: colors.card } }));
  const useStyles = createStyles(buildStyles);
  renderHook(useStyles);

  renderHook(useStyles);

  expect(buildStyles).toHaveBeenCalledTimes(1);
});
