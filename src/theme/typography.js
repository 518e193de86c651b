import tokens from "./tokens.json";

export const FONT_ASSETS = {
  "OpenSans-Regular": require("~/assets/fonts/OpenSans-Regular.ttf"),
  "OpenSans-SemiBold": require("~/assets/fonts/OpenSans-SemiBold.ttf"),
  "OpenSans-Bold": require("~/assets/fonts/OpenSans-Bold.ttf"),
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};

// Android does not select a runtime-loaded font by fontWeight, so each weight is its own family.
const FONT_FAMILIES = {
  400: "OpenSans-Regular",
  600: "OpenSans-SemiBold",
  700: "OpenSans-Bold",
};

function buildTextStyle({ fontSize, lineHeight, fontWeight }) {
  return { fontFamily: FONT_FAMILIES[fontWeight], fontSize, lineHeight };
}

const { display, headline, title, body, label, caption } = tokens.typography;

export const typography = {
  display: buildTextStyle(display),
  headline: buildTextStyle(headline),
  title: buildTextStyle(title),
  body: buildTextStyle(body),
  bodyStrong: buildTextStyle({ ...body, fontWeight: 600 }),
  label: buildTextStyle(label),
  caption: buildTextStyle(caption),
  captionStrong: buildTextStyle({ ...caption, fontWeight: 600 }),
  // iOS misaligns a single-line input that sets lineHeight.
  input: buildTextStyle({ ...body, lineHeight: undefined }),
  tab: buildTextStyle({ fontSize: 12, lineHeight: 16, fontWeight: 600 }),
};
