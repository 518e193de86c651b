import { createFakeDevice } from "../../test/createFakeDevice";
import { createDevice } from ".";

jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0", extra: { apiUrl: "https://offramp.test" } },
}));

function listMembers(device) {
  return Object.fromEntries(
    Object.entries(device).map(([name, adapter]) => [
      name,
      Object.keys(adapter).sort(),
    ]),
  );
}

test("has the same adapters and methods as the fake device", () => {
  const { controls, ...fakeDevice } = createFakeDevice();

  expect(listMembers(createDevice())).toEqual(listMembers(fakeDevice));
});
