import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';

import { i18n } from '@/shared/i18n';
import { MAX_AMOUNT } from '@/shared/lib/money';
import { ThemeProvider } from '@/shared/theme';

import { Amount, NumericText, Text } from '..';
import { getInitials } from '../display/getInitials';
import { estimateTextWidth } from '../text/estimateTextWidth';
import { resolveTextAlign } from '../text/textAlign';

const MAX_AMOUNT_TEXT = '₪999,999,999,999.99';

function renderMaxAmount() {
  render(<Amount amount={MAX_AMOUNT} currency="ILS" variant="total" />);
  return screen.getByText(MAX_AMOUNT_TEXT);
}

function setWidth(element, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
}

beforeEach(() => i18n.changeLanguage('en'));
afterEach(() => jest.restoreAllMocks());

test('an Arabic name uses Rubik in the English app', () => {
  render(<Text>أبو خالد</Text>);

  expect(screen.getByText('أبو خالد')).toHaveStyle({ fontFamily: 'Rubik_400Regular' });
});

test('an Arabic name has room for the dots of a final yeh in the English app', () => {
  render(<Text variant="row">علي</Text>);

  expect(screen.getByText('علي')).toHaveStyle({ fontSize: 16, lineHeight: 25 });
});

test('a partly typed amount is isolated left to right in the Hebrew app', async () => {
  await i18n.changeLanguage('he');

  render(<NumericText>₪250.</NumericText>, { wrapper: ThemeProvider });

  expect(screen.getByText('\u2066₪250.\u2069')).toBeOnTheScreen();
});

test.each([
  { isRtl: false, isSwappedNatively: false, expected: 'left' },
  { isRtl: true, isSwappedNatively: true, expected: 'left' },
  { isRtl: true, isSwappedNatively: false, expected: 'right' },
])(
  'start alignment is $expected when isRtl=$isRtl and isSwappedNatively=$isSwappedNatively',
  ({ isRtl, isSwappedNatively, expected }) => {
    jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: isSwappedNatively });

    expect(resolveTextAlign('start', isRtl)).toBe(expected);
  },
);

test('a 12-digit amount shrinks to the available width', () => {
  const amount = renderMaxAmount();

  setWidth(amount, 200);

  const { fontSize } = StyleSheet.flatten(amount.props.style);
  expect(estimateTextWidth(MAX_AMOUNT_TEXT, fontSize)).toBeLessThanOrEqual(200);
});

test('an amount keeps its size on a hidden screen', () => {
  const amount = renderMaxAmount();

  setWidth(amount, 0);

  expect(amount).toHaveStyle({ fontSize: 30 });
});

test.each([
  ['samir mansour haddad', 'SM'],
  ['Nur & Sons', 'NS'],
  ['  Fadi ', 'F'],
  ['🔧 Émile', 'É'],
  ['سمير منصور', 'س'],
  ['יוסי לוי', 'י'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
