import { sendRequest } from "../../e2e/support/sendRequest";
import { waitUntil } from "./processes";

const SERVICE_COUNT = 5;

async function readLatestMessage(serverUrl, to) {
  const { items } = await sendRequest(
    "GET",
    `${serverUrl}/dev/messages?${new URLSearchParams({ to })}`,
  );
  return items[0]?.body;
}

export async function readSmsCode(serverUrl, { phone }) {
  return (await readLatestMessage(serverUrl, phone))?.match(/\d{6}/)[0];
}

/** Starts and answers a challenge. Resolves with a function that sends requests in the new session. */
async function openSession(serverUrl, login, path, challengeBody) {
  const headers = { "X-Device-Id": "simulation-control" };
  const sendAsUser = (method, route, body) =>
    sendRequest(method, `${serverUrl}${route}`, { headers, body });
  const { challengeId } = await sendAsUser("POST", path, challengeBody);
  const { token } = await sendAsUser("POST", "/auth/verify", {
    challengeId,
    code: await readSmsCode(serverUrl, login),
  });
  headers.Authorization = `Bearer ${token}`;
  return sendAsUser;
}

/** Signs in without the app's code. */
export function signInDirectly(serverUrl, login) {
  return openSession(serverUrl, login, "/auth/login", {
    email: login.email,
    password: login.password,
  });
}

/** Creates an agency with the four logins of `POST /dev/agencies` and a service directory. */
export async function createAgency({ apiUrl, controlUrl: serverUrl }) {
  const logins = await sendRequest("POST", `${serverUrl}/dev/agencies`);
  const sendAsAdmin = await signInDirectly(serverUrl, logins.admin);
  const services = await Promise.all(
    Array.from({ length: SERVICE_COUNT }, (_, index) =>
      sendAsAdmin("POST", "/services", {
        name: `Service ${index}`,
        categories: ["other"],
      }),
    ),
  );

  /** Invites and enrolls a user, and resolves with their login. */
  async function addUser({ role, teamId, phone }) {
    const email = `${phone.slice(1)}.${logins.admin.email}`;
    const { password } = logins.admin;
    const { id } = await sendAsAdmin("POST", "/users", {
      displayName: `Simulated ${role}`,
      email,
      role,
      teamId,
    });
    const mail = await waitUntil("the invitation is sent", async () => {
      // Either instance can run the job that sends it.
      const messages = await Promise.all(
        [serverUrl, apiUrl].map((url) => readLatestMessage(url, email)),
      );
      return messages.find(Boolean);
    });
    const code = mail.match(/code=([\w-]+)/)[1];
    await openSession(serverUrl, { phone }, "/auth/invitations/accept", {
      code,
      password,
      mfaMethod: "sms",
      phone,
    });
    return { id, email, password, phone };
  }

  return { ...logins, services, sendAsAdmin, addUser };
}
