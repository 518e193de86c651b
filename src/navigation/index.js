import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";

import SheetHost from "~/components/SheetHost";
import { useTheme } from "~/theme";

import { STACKS } from "./stacks";

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Each screen hosts its own sheets, so that a screen pushed by a notification tap covers them.
function renderScreenLayout({ children }) {
  return <SheetHost>{children}</SheetHost>;
}

export default function Navigation({ stackName }) {
  const { colors, dark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(STACKS[stackName]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
