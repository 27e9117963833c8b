import { screen } from '@testing-library/react-native';

import { renderScreen, typeText } from '@/shared/testing';
import { PickerSheet } from '@/shared/ui';

import { useCurrencyOptions, useTimeZoneOptions } from '..';

async function findFirstOption(useOptions, query) {
  function Picker() {
    const options = useOptions('UTC');
    return (
      <PickerSheet
        isVisible
        title="Options"
        options={options}
        value={null}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />
    );
  }
  await renderScreen(Picker);
  await typeText('Search', query);
  return screen.getAllByRole('radio')[0];
}

test.each([
  ['Palestine', /Palestinian/],
  ['Ramallah', /Hebron/],
  ['Tel Aviv', /Jerusalem/],
  ['UAE', /Dubai/],
  ['Jeddah', /Riyadh/],
])('"%s" finds its time zone', async (query, expectedText) => {
  expect(await findFirstOption(useTimeZoneOptions, query)).toHaveTextContent(expectedText);
});

test.each([
  ['NIS', /ILS/],
  ['UAE', /AED/],
])('"%s" finds its currency first', async (query, expectedText) => {
  expect(await findFirstOption(useCurrencyOptions, query)).toHaveTextContent(expectedText);
});
