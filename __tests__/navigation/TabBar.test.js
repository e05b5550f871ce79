import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';
import AppText from '../../src/components/AppText';
import TabBar from '../../src/navigation/TabBar';
import { renderComponent } from '../components/renderComponent';

const Tabs = createBottomTabNavigator();
const TabScreen = ({ route }) => <AppText>{route.name} content</AppText>;

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={TabScreen}
        options={{ title: 'Home', icon: 'home-outline' }}
      />
      <Tabs.Screen
        name="Messages"
        component={TabScreen}
        options={{ title: 'Messages', icon: 'message-outline', tabBarBadge: 2 }}
      />
    </Tabs.Navigator>,
  );
});

it('includes tabBarBadge in the accessible name', () => {
  expect(
    screen.getByRole('tab', { name: 'Messages, 2 new' }),
  ).toBeOnTheScreen();
});

it('opens and selects the pressed tab', () => {
  fireEvent.press(screen.getByRole('tab', { name: /Messages/ }));

  expect(screen.getByText('Messages content')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    /Messages/,
  );
});
