import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `routes` maps route names to screens; the first is the initial route. Screens draw their own header. */
const ScreenStack = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(routes).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
