import { darkTheme, lightTheme } from "./themes";

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_themeName, { colors, tones }) => {
  test.each([
    ["onHeader", "header"],
    ["onHeaderVariant", "header"],
    ["onPrimary", "primary"],
    ["onPrimaryContainer", "primaryContainer"],
    ["onError", "error"],
    ["onBadge", "badge"],
    ["onSurface", "surface"],
    ["onSurface", "background"],
    ["onSurfaceVariant", "surface"],
    ["onSurfaceVariant", "background"],
    ["onSurfaceVariant", "primaryContainer"],
    ["primary", "surface"],
    ["primary", "background"],
    ["error", "surface"],
    ["error", "background"],
    ["success", "surface"],
  ])("%s text on %s has a contrast of 4.5", (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))(
    "the %s tone has a contrast of 4.5",
    (_toneName, tone) => {
      expect(
        getContrastRatio(tone.foreground, tone.background),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["surface", "background"])(
    "a control's outline on %s has a contrast of 3",
    (background) => {
      expect(
        getContrastRatio(colors.outline, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
