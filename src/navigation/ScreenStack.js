import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const REDUCED_MOTION_OPTIONS = {
  ...SCREEN_OPTIONS,
  animation: 'fade',
  // The fade preset would turn the back gesture into a vertical one.
  gestureDirection: 'horizontal',
};

/** `routes` maps route names to screens; the first is the initial route. Screens draw their own header. */
const ScreenStack = ({ routes }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={isMotionReduced ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS}
    >
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default ScreenStack;
