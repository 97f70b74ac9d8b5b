import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors } from '../theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    text: colors.text,
  },
};

const Stack = createNativeStackNavigator();

/**
 * A top-level stack of `routes`, a map from route name to screen. Each stack has its own
 * container, so no history survives a sign-out and reaches the next account.
 */
const StackNavigator = ({ routes, initialRouteName }) => {
  const shouldReduceMotion = useReduceMotion();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          animation: shouldReduceMotion ? 'fade' : 'default',
        }}
      >
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default StackNavigator;
