import { createHmac, randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { getButton, getHeading } from "./locators";
import { waitForMessage } from "./messages";
import { openTab } from "./navigation";

const BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";
export const TOTP_PERIOD_MS = 30_000;

/** Computes an RFC 6238 code with Node's HMAC, independently of the server's library. */
export function computeTotpCode(base32Secret, time = Date.now()) {
  const bits = [...base32Secret]
    .map((digit) => BASE32_ALPHABET.indexOf(digit).toString(2).padStart(5, "0"))
    .join("");
  const key = Buffer.from(bits.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(time / TOTP_PERIOD_MS)));
  const digest = createHmac("sha1", key).update(counter).digest();
  const value = digest.readUInt32BE(digest.at(-1) & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, "0");
}

/** Returns a 6-digit code that differs from `code`. */
export function buildWrongCode(code) {
  return code === "000000" ? "111111" : "000000";
}

/** Runs `triggerMail`, then returns the `link` and the typeable `code` of the mail sent to `email`. */
export async function waitForAccountMail(email, triggerMail) {
  const { body } = await waitForMessage(email, triggerMail);
  return {
    link: body.match(/offramp:\/\/\S+/)[0],
    code: body.match(/^\s*(\w{4}-\w{4}-\w{4})\s*$/m)[1],
  };
}

/** Invites a police responder, and returns their `email` with the `link` and `code` of the invitation. */
export async function inviteResponder(api, displayName) {
  const { items: teams } = await api.admin.get("/teams");
  const email = `recruit.${randomUUID().slice(0, 8)}@example.org`;
  const mail = await waitForAccountMail(email, () =>
    api.admin.post("/users", {
      displayName,
      email,
      role: "responder",
      teamId: teams.find((team) => team.discipline === "police").id,
    }),
  );
  return { email, ...mail };
}

export async function expectAlert(page, text) {
  await expect(page.getByRole("alert").filter({ hasText: text })).toBeVisible();
}

export async function expectHome(page) {
  await expect(
    page.getByRole("tab", { name: "Home", selected: true }),
  ).toBeVisible();
}

export async function signOut(page) {
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expect(getHeading(page, "Sign in")).toBeVisible();
}
