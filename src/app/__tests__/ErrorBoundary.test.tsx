import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/shared/testing';
import { Text } from '@/shared/ui';

import { ErrorBoundary } from '../ErrorBoundary';

const error = new Error('render failed');
const getText = jest.fn();
const onError = jest.fn();

function Content() {
  return <Text>{getText()}</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  getText.mockImplementation(() => {
    throw error;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('reports a render error', () => {
  expect(onError).toHaveBeenCalledWith(error);
});

test('renders the app again from the crash screen', async () => {
  getText.mockReturnValue('Ledger');

  await pressButton('Reopen the app');

  expect(screen.getByText('Ledger')).toBeOnTheScreen();
});
