import {
  checkScreen,
  expect,
  getButton,
  getCaseNumber,
  getHeading,
  getRow,
  openTab,
  setOffline,
  signIn,
  test,
} from "./support";

const SERVER_ERROR = {
  code: "internal_error",
  message: "injected",
  fieldErrors: [],
};

const openNotifications = (page) => getRow(page, "Notifications").click();

/** Withholds the responses for `urlPattern`. The returned function fails those and all later ones. */
async function withholdResponses(page, urlPattern) {
  let failResponses;
  const failure = new Promise((resolve) => {
    failResponses = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: SERVER_ERROR });
  });
  return failResponses;
}

async function expectSkeletonThenError(page, screenName, failResponses) {
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await checkScreen(page, `${screenName}-loading`);
  failResponses();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, `${screenName}-error`);
}

const SCREENS = [
  {
    name: "services",
    role: "police",
    urlPattern: /\/sync\b/,
    openScreen: (page) => openTab(page, "Services"),
  },
  {
    name: "notifications",
    role: "police",
    urlPattern: /\/sync\b/,
    openScreen: openNotifications,
  },
  {
    name: "leaderboard",
    role: "coordinator",
    urlPattern: /\/leaderboard\b/,
    openScreen: (page) => openTab(page, "Leaderboard"),
  },
  {
    name: "users",
    role: "admin",
    urlPattern: /\/users\b/,
    openScreen: (page) => openTab(page, "Users"),
  },
];

for (const { name, role, urlPattern, openScreen } of SCREENS) {
  test(`the ${name} screen shows a skeleton, then an error with Retry`, async ({
    page,
    agency,
  }) => {
    const failResponses = await withholdResponses(page, urlPattern);
    await signIn(page, agency[role]);

    await openScreen(page);

    await expectSkeletonThenError(page, name, failResponses);
  });
}

test("Case detail shows a skeleton, then an error with Retry", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase();
  const failResponses = await withholdResponses(
    page,
    `**/cases/${caseRecord.id}`,
  );
  await signIn(page, agency.coordinator);

  await getRow(page, getCaseNumber(caseRecord)).click();

  await expectSkeletonThenError(page, "case", failResponses);
});

test("tells a responder who adds the first services", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.fire);

  await openTab(page, "Services");

  await expect(getHeading(page, "No services yet")).toBeVisible();
  await checkScreen(page, "services-empty-for-responder");
});

test("keeps the notifications readable offline", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase();
  await signIn(page, agency.police);
  await openNotifications(page);
  await expect(getRow(page, getCaseNumber(caseRecord))).toBeVisible();

  await setOffline(page, true);

  await expect(getRow(page, "Offline.")).toBeVisible();
  await expect(getRow(page, getCaseNumber(caseRecord))).toBeVisible();
  await checkScreen(page, "notifications-offline");
});
