import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { createFakeRuntime } from '../../../../test/fakes/createFakeRuntime';
import { pressControl } from '../../../../test/support/renderApp';
import { RuntimeContext } from '../../hooks/useRuntime';
import { ListRow } from './ListRow';
import { TruncatedList } from './TruncatedList';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

async function renderList(itemCount) {
  const names = Array.from({ length: itemCount }, (_, index) => `node-${index}`);
  await render(
    <RuntimeContext value={await createFakeRuntime()}>
      <GestureHandlerRootView>
        <NavigationContainer>
          <Portal.Host>
            <Stack.Navigator>
              <Stack.Screen name="List">
                {({ navigation }) => (
                  <TruncatedList
                    title="Servers"
                    items={names}
                    getKey={(name) => name}
                    renderItem={(name) => (
                      <ListRow title={name} onPress={() => navigation.navigate('Details')} />
                    )}
                  />
                )}
              </Stack.Screen>
              <Stack.Screen name="Details" component={EmptyScreen} />
            </Stack.Navigator>
          </Portal.Host>
        </NavigationContainer>
      </GestureHandlerRootView>
    </RuntimeContext>,
  );
}

test('has no button when every item is shown', async () => {
  await renderList(10);
  expect(screen.queryByText(/^Show all/)).toBeNull();
});

describe('with 1,000 items', () => {
  beforeEach(() => renderList(1000));

  test('mounts the first 10', () => {
    expect(screen.getAllByText(/^node-/)).toHaveLength(10);
  });

  test('mounts a part of them in the sheet', async () => {
    await pressControl('Show all 1000');
    await screen.findByText('node-24');
    expect(screen.queryByText('node-999')).toBeNull();
  });

  test('hides the sheet when an item opens another screen', async () => {
    for (const name of ['Show all 1000', 'node-20']) await pressControl(name);
    expect(screen.queryByText('Servers')).toBeNull();
  });
});
