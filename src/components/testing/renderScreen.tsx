import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { AppFrame, LayerHost } from '@/components/common';

const Stack = createStackNavigator();

/** Renders the first of `screens` as the app would, as if a link had opened it. */
export function renderScreen(screens, params?) {
  return render(
    <AppFrame>
      <NavigationContainer>
        <Stack.Navigator
          screenLayout={({ children }) => <LayerHost>{children}</LayerHost>}
          screenOptions={{ headerShown: false, animation: 'none' }}
        >
          {Object.keys(screens).map((name) => (
            <Stack.Screen key={name} name={name} component={screens[name]} initialParams={params} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>,
  );
}
