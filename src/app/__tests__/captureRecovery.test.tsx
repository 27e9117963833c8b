import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildCustomerRow, prepareDevice, pressButton, typeText } from '@/shared/testing';

import { App } from '../App';

function findButton(name) {
  return screen.findByRole('button', { name }, { timeout: 20_000 });
}

test('a form and its photo return after Android destroys the app behind the camera', async () => {
  const { services } = await prepareDevice({ customers: [buildCustomerRow({ name: 'Sam' })] });
  const cameraLaunch = new Promise((resolve) => {
    services.camera.takePhoto = () => new Promise(() => resolve(undefined));
  });
  render(<App services={services} />);
  fireEvent.press(await findButton(/^Sam/));
  fireEvent.press(await findButton('Add debt'));
  await typeText('Note', 'Invoice 20431');
  await pressButton('Attach a photo');
  await pressButton('Take a photo');
  await cameraLaunch;
  screen.unmount();

  render(<App services={services} />);

  expect(await findButton('Replace the photo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Invoice 20431');
});
