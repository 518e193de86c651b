import { expect } from "@playwright/test";

import { sendRequest } from "./sendRequest";

/** Returns the messages that the dev server sent to `to`, newest first. */
export async function listMessages(to) {
  const query = new URLSearchParams({ to });
  const { items } = await sendRequest("GET", `/dev/messages?${query}`);
  return items;
}

/** Runs `triggerMessage`, then waits for a new message to `to` and returns it. */
export async function waitForMessage(to, triggerMessage) {
  const countMessages = async () => (await listMessages(to)).length;
  const previousCount = await countMessages();
  await triggerMessage();
  await expect
    .poll(countMessages, `No new message: to=${to}`)
    .toBeGreaterThan(previousCount);
  const [message] = await listMessages(to);
  return message;
}

/** Runs `triggerMessage`, then returns the 6-digit code that is sent to `phone`. */
export async function waitForSmsCode(phone, triggerMessage) {
  const { body } = await waitForMessage(phone, triggerMessage);
  return body.match(/\b\d{6}\b/)[0];
}
