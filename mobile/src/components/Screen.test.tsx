import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { press, type } from '../../test/taps';
import { Banner } from './Banner';
import { Button } from './Button';
import { InputBox } from './InputBox';
import { Screen, ScreenBannerContext } from './Screen';
import { useLeaveGuard } from './useLeaveGuard';

const Stack = createNativeStackNavigator();

const List = ({ navigation }) => (
  <Screen title="List">
    <Button label="Open" onPress={() => navigation.navigate('Form')} />
  </Screen>
);

const Form = ({ navigation }) => {
  const [seal, setSeal] = useState('');
  const guard = useLeaveGuard(seal !== '');
  const save = () => {
    guard.release();
    navigation.goBack();
  };
  return (
    <Screen title="Form" footer={<Button label="Save" onPress={save} />}>
      <InputBox aria-label="Seal" value={seal} onChangeText={setSeal} />
      {guard.dialog}
    </Screen>
  );
};

beforeEach(async () => {
  render(
    <ScreenBannerContext value={<Banner message="Offline" />}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={List} />
          <Stack.Screen name="Form" component={Form} />
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBannerContext>,
  );
  await screen.findByRole('heading', { name: 'List' });
});

it('shows the app’s banner everywhere, and Back on all but the first screen', async () => {
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await press('Open');
  expect(screen.getByText('Offline')).toBeVisible();
  await press('Back');
  expect(screen.getByRole('heading', { name: 'List' })).toBeVisible();
});

describe('with something typed', () => {
  beforeEach(async () => {
    await press('Open');
    await type('Seal', 'S-1001');
  });

  it('asks before leaving, and keeps it if told to', async () => {
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Seal')).toHaveDisplayValue('S-1001');

    await press('Back');
    await press('Discard');
    expect(screen.getByRole('heading', { name: 'List' })).toBeVisible();
  });

  it('does not ask after a save', async () => {
    await press('Save');
    expect(screen.getByRole('heading', { name: 'List' })).toBeVisible();
  });
});
