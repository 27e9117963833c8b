import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { updatePreferences } from '@/shared/preferences';
import { pressButton, renderScreen } from '@/shared/testing';
import { Button } from '@/shared/ui';

import { useApplyLanguage } from '../useApplyLanguage';

function FormToggle() {
  const [isFormOpen, setIsFormOpen] = useState(false);
  useApplyLanguage(!isFormOpen);
  return (
    <Button label={isFormOpen ? 'Close' : 'Open'} onPress={() => setIsFormOpen(!isFormOpen)} />
  );
}

async function renderOpenForm() {
  const { services } = await renderScreen(FormToggle);
  await pressButton('Open');
  return jest.mocked(services.setLayoutDirection).mockClear();
}

beforeEach(() => updatePreferences({ language: 'en' }));

test('a new language does not reload an open form', async () => {
  const setLayoutDirection = await renderOpenForm();

  await act(() => updatePreferences({ language: 'ar' }));

  expect(setLayoutDirection).not.toHaveBeenCalled();
});

test('a new language is applied when the form closes', async () => {
  const setLayoutDirection = await renderOpenForm();
  await act(() => updatePreferences({ language: 'ar' }));

  await pressButton('Close');

  expect(setLayoutDirection).toHaveBeenCalledWith('rtl');
});

test('an unchanged language is not applied again when the form closes', async () => {
  const setLayoutDirection = await renderOpenForm();

  await pressButton('Close');

  expect(setLayoutDirection).not.toHaveBeenCalled();
});
