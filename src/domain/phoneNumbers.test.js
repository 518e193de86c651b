import { buildInternationalNumber, formatPhoneNumber } from "./phoneNumbers";

test.each([
  ["(206) 555-0142", "1", "+12065550142"],
  ["1 206 555 0142", "1", "+12065550142"],
  ["020 7946 0000", "44", "+442079460000"],
  ["+44 20 7946 0000", "1", "+442079460000"],
  [" ", "1", ""],
])("converts %p with calling code %s to %p", (text, callingCode, expected) => {
  expect(buildInternationalNumber(text, callingCode)).toBe(expected);
});

test.each([
  ["+12065550142", "(206) 555-0142"],
  ["+442079460000", "+442079460000"],
])("formats %s as %s", (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});
