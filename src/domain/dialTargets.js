const SEPARATOR = String.raw`[\s()./\u2010-\u2015-]*`;
const KEYPAD_DIGITS = "22233344455566677778889999";

const NUMBER_FORMATS = {
  northAmerican: String.raw`(?:\+?1${SEPARATOR})?\(?\d(?: ?\d){2}${SEPARATOR}\d{3}${SEPARATOR}(?:\d{4}|[A-Z]{4})`,
  international: String.raw`\+\d(?:${SEPARATOR}\d){7,14}`,
  local: String.raw`\d{3}${SEPARATOR}\d{4}`,
  shortCode: String.raw`(?:[2-9]-?1-?1|9-?8-?8)(?![-.]\d)`,
};

const NUMBER_PATTERN = new RegExp(
  String.raw`(?<!\d-?)(${Object.values(NUMBER_FORMATS).join("|")})(?!\d)` +
    String.raw`(?:[\s,]*(?:(?:[Ee]xt(?:ension)?|EXT|[Xx#])[\s.:]*)(\d+))?`,
  "g",
);

// A slash in "24/7" or after an area code, and a comma before an extension, do not end an entry.
const ENTRY_SEPARATOR =
  /[;|\n]|(?<!\b(?:24|\d{3}))\/|,(?!\s*(?:ext|x|#))|(?<=[\d)]) or /i;

function convertToDigits(number) {
  return number
    .replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[parseInt(letter, 36) - 10])
    .replace(/[^\d+]/g, "");
}

function parseEntry(entry) {
  const description = entry
    .replace(NUMBER_PATTERN, " ")
    .replace(/[\s():]+/g, " ")
    .trim();

  return [...entry.matchAll(NUMBER_PATTERN)].map(
    ([label, number, extension]) => ({
      label,
      description: /[a-z]/i.test(description) ? description : "",
      // The dialers of iOS and Android pause at a comma.
      url: `tel:${convertToDigits(number)}${extension ? `,${extension}` : ""}`,
    }),
  );
}

/** Returns `{ label, description, url }` for each distinct voice number in the free text `phoneText`. */
export function parseDialTargets(phoneText) {
  return phoneText
    .split(ENTRY_SEPARATOR)
    .flatMap((entry) => entry.split(/(?=\bfax\W*\d)/i))
    .filter((entry) => !/\bfax\b/i.test(entry))
    .flatMap(parseEntry)
    .filter(
      (target, index, targets) =>
        targets.findIndex(({ url }) => url === target.url) === index,
    );
}

/** Returns `phoneText`, shortened to "555-0142 and 2 more" if it holds several numbers. */
export function formatPhoneSummary(phoneText) {
  const [firstTarget, ...otherTargets] = parseDialTargets(phoneText);
  return otherTargets.length > 0
    ? `${firstTarget.label} and ${otherTargets.length} more`
    : phoneText;
}
