/**
 * Wraps each adapter of `adapters` so that a method rejects while the state's
 * `failingMethods` holds "adapterName.methodName".
 */
export function injectFaults(store, adapters) {
  return mapValues(adapters, (adapter, adapterName) =>
    mapValues(adapter, (method, methodName) => async (...parameters) => {
      const path = `${adapterName}.${methodName}`;
      if (store.getState().failingMethods.includes(path)) {
        throw new Error(`Injected fault: method=${path}`);
      }
      return method(...parameters);
    }),
  );
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}
