import { useRuntime } from "./useRuntime";

export function useDevice() {
  return useRuntime().device;
}
