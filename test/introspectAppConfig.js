import { runExpo } from "../scripts/commands";

/** Returns the native project files that Expo generates from app.config.js, by platform. */
export function introspectAppConfig() {
  const output = runExpo(["config", "--type", "introspect", "--json"]);
  return JSON.parse(output)._internal.modResults;
}
