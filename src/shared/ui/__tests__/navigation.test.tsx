import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';

import { ServicesContext } from '@/shared/services';
import { createTestServices } from '@/shared/testing/createTestServices';

import { Button, TabBar, useDiscardGuard } from '..';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const TABS = {
  Ledger: { icon: 'book-outline', selectedIcon: 'book' },
  Cheques: { icon: 'card-outline', selectedIcon: 'card' },
};

function EmptyScreen() {
  return null;
}

function EditedFormScreen({ navigation }) {
  const disableDiscardGuard = useDiscardGuard(true);

  function saveForm() {
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

function renderEditedForm({ isDiscardConfirmed }) {
  const services = createTestServices();
  services.dialogs.confirm.mockResolvedValue(isDiscardConfirmed);
  render(
    <ServicesContext value={services}>
      <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={EmptyScreen} />
          <Stack.Screen name="Form" component={EditedFormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
}

test('pressing a tab selects it', async () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} tabs={TABS} />}>
        <Tabs.Screen name="Ledger" component={EmptyScreen} />
        <Tabs.Screen name="Cheques" component={EmptyScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Cheques' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Cheques');
});

test('an edited form stays open when the user declines to discard it', async () => {
  renderEditedForm({ isDiscardConfirmed: false });

  await userEvent.press(screen.getByText('Back'));

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('an edited form closes when the user agrees to discard it', async () => {
  renderEditedForm({ isDiscardConfirmed: true });

  await userEvent.press(screen.getByText('Back'));

  expect(screen.queryByText('Save')).toBeNull();
});

test('a saved form closes without confirmation', async () => {
  renderEditedForm({ isDiscardConfirmed: false });

  await userEvent.press(screen.getByText('Save'));

  expect(screen.queryByText('Save')).toBeNull();
});
