// Builds a stack from its screens. Each screen draws its own header.
import { createNativeStackNavigator } from '@react-navigation/native-stack';

// A contained modal stays under the toasts, which a native one would cover.
const SHEET = { presentation: 'containedTransparentModal', animation: 'fade' };

export function stackOf(pages, sheets = {}) {
  const Stack = createNativeStackNavigator();
  const screens = (components, options) =>
    Object.entries(components).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} options={options} />
    ));

  return function ScreenStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens(pages)}
        {screens(sheets, SHEET)}
      </Stack.Navigator>
    );
  };
}
