import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** Like zustand's useStore, but a covered screen does not re-render until it is focused again. */
export function useFocusedStore(store, selector) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removeFocusListener = navigation?.addListener("focus", listener);
      const unsubscribe = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
