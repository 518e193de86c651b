/** Unlike `getByLabel`, a role query ignores the screens under the current one. */
export function getField(page, label) {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function getButton(page, label) {
  return page.getByRole("button", { name: label, exact: true });
}

export function getHeading(page, title) {
  return page.getByRole("heading", { name: title, exact: true });
}

export function getRadio(scope, label) {
  return scope.getByRole("radio", { name: label, exact: true });
}

export function getCheckbox(page, label) {
  return page.getByRole("checkbox", { name: new RegExp(`^${label}`) });
}

/** Locates a pressable list row by part of its text. */
export function getRow(page, text) {
  return page.getByRole("button", { name: text });
}
