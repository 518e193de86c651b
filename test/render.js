import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { notifyManager } from "@tanstack/react-query";
import {
  act,
  configure,
  renderAsync,
  renderHookAsync,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";

import RuntimeProvider from "~/app/RuntimeProvider";
import UiProviders from "~/app/UiProviders";

import { createPhone } from "./createPhone";

const Stack = createStackNavigator();
const DESTINATION_NAMES = [
  "Previous",
  "Tabs",
  ...readdirSync(path.join(__dirname, "../src/scenes")),
];
const EmptyScene = () => null;

// React Query notifies from a timer by default, which would fire outside of act().
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

// In fake time. The default of 1 s is shorter than the autosave delay.
configure({ asyncUtilTimeout: 5_000 });

/** The stack navigator opens a card two animation frames after it mounts. */
export function waitUntilCardOpens() {
  const onSecondFrame = jest.fn();
  requestAnimationFrame(() => requestAnimationFrame(onSecondFrame));
  return waitFor(() => expect(onSecondFrame).toHaveBeenCalled(), {
    interval: 5,
  });
}

export async function createRenderContext(phoneOptions) {
  const phone = await createPhone(phoneOptions);
  const { api, device, profile, runtime, userData } = phone;
  // The phone has already started the runtime, and stops it after the test.
  const startedRuntime = { ...runtime, start: () => undefined };

  return {
    wrapper: ({ children }) => (
      <RuntimeProvider runtime={startedRuntime}>{children}</RuntimeProvider>
    ),
    context: {
      phone,
      api,
      device,
      profile,
      runtime,
      userData,
      user: userEvent.setup(),
      syncNow: () => act(async () => phone.syncNow()),
      setOnline: (isOnline) =>
        act(async () => {
          phone.setOnline(isOnline);
          if (isOnline) await phone.syncNow();
        }),
    },
  };
}

/**
 * Renders `Scene` as the route "Scene", above "Previous". Every other scene is an empty route with
 * its directory's name. Takes `params` and the options of `createPhone`.
 */
export async function renderScene(Scene, { params, ...phoneOptions } = {}) {
  const { wrapper, context } = await createRenderContext(phoneOptions);
  const navigation = createNavigationContainerRef();

  await renderAsync(
    <UiProviders>
      <NavigationContainer
        ref={navigation}
        initialState={{
          routes: [{ name: "Previous" }, { name: "Scene", params }],
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: "none" }}
        >
          <Stack.Screen name="Scene" component={Scene} />
          {DESTINATION_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScene} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </UiProviders>,
    { wrapper },
  );
  await waitUntilCardOpens();
  return { ...context, navigation };
}

/** Renders a hook inside the runtime. Takes `initialProps` and the options of `createPhone`. */
export async function renderDataHook(
  useHook,
  { initialProps, ...phoneOptions } = {},
) {
  const { wrapper, context } = await createRenderContext(phoneOptions);
  const mountHook = () => renderHookAsync(useHook, { wrapper, initialProps });
  return { ...context, ...(await mountHook()), mountHook };
}
