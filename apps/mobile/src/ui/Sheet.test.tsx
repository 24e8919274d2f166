import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

test('closes a nested sheet instead of removing its screen', async () => {
  const navigation = createNavigationContainerRef();
  const closeNestedSheet = jest.fn();
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'List' }, { name: 'Detail' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Detail">
          {() => (
            <Sheet title="Settings" onClose={jest.fn()}>
              <Sheet title="Voice" onClose={closeNestedSheet} />
            </Sheet>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(async () => navigation.goBack());

  expect(closeNestedSheet).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute().name).toBe('Detail');
});
