import { screen } from "@testing-library/react-native";

import { buildNotification } from "../../test/factories";
import { renderScene } from "../../test/render";

import NotificationBell from "./NotificationBell";

test("counts only unread notifications", async () => {
  await renderScene(NotificationBell, {
    notifications: [
      buildNotification(),
      buildNotification({ readAt: new Date().toISOString() }),
    ],
  });

  expect(screen.getByLabelText("Notifications, 1 unread")).toBeVisible();
});

test("opens Notifications", async () => {
  const { user, navigation } = await renderScene(NotificationBell);

  await user.press(screen.getByRole("button", { name: "Notifications" }));

  expect(navigation.getCurrentRoute().name).toBe("Notifications");
});

test.each(["coordinator", "admin"])("is absent for role=%s", async (role) => {
  await renderScene(NotificationBell, { role });

  expect(screen.queryByRole("button")).toBeNull();
});
