import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import DiscardGuard from '../../../src/components/sheets/DiscardGuard';
import { renderComponent } from '../renderComponent';

const Stack = createStackNavigator();
const BlankScreen = () => null;
const FormScreen = ({ route }) => (
  <DiscardGuard isDirty={route.params.isDirty} />
);

const openForm = params => {
  const navigationRef = createNavigationContainerRef();
  renderComponent(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={BlankScreen} />
      <Stack.Screen name="Form" component={FormScreen} />
      <Stack.Screen name="Detail" component={BlankScreen} />
    </Stack.Navigator>,
    { navigationRef },
  );
  act(() => navigationRef.navigate('Form', params));
  return navigationRef;
};

beforeAll(() => jest.useFakeTimers());

it('lets a back action pass when the form is not dirty', () => {
  const navigation = openForm({ isDirty: false });

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('List');
});

it.each([
  ['Discard', 'List'],
  ['Keep editing', 'Form'],
])('after a back action, %s leads to %s', (buttonName, expectedRouteName) => {
  const navigation = openForm({ isDirty: true });
  act(() => navigation.goBack());

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

it.each([StackActions.replace('Detail'), StackActions.popTo('List')])(
  'lets $type pass when the form is dirty',
  action => {
    const navigation = openForm({ isDirty: true });

    act(() => navigation.dispatch(action));

    expect(navigation.getCurrentRoute().name).toBe(action.payload.name);
  },
);

it('closes its sheet when another screen takes the focus', () => {
  const navigation = openForm({ isDirty: true });
  act(() => navigation.dispatch(StackActions.pop()));
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

  act(() => navigation.navigate('Detail'));

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
