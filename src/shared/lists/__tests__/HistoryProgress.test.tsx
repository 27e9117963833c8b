import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '@/shared/testing';

import { HistoryProgress } from '../HistoryProgress';

test('a complete history shows no card', async () => {
  await renderScreen(HistoryProgress);

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('the card stays on the screen when the download ends', async () => {
  let resolvePage;
  const lastPage = new Promise((resolve) => (resolvePage = resolve));
  const routes = { 'GET /entries': () => lastPage, 'GET /cheques': () => lastPage };
  await renderScreen(HistoryProgress, { routes, isHistoryPending: true });

  await act(async () => resolvePage({ items: [], nextCursor: null }));

  expect(await screen.findByText('The history is downloaded')).toBeOnTheScreen();
});
