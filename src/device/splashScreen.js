import * as SplashScreen from "expo-splash-screen";

/** Creates the adapter, and keeps the splash screen visible until `hideSplashScreen`. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hideSplashScreen: () => SplashScreen.hideAsync() };
}
