import ChoiceGrid from "~/components/ChoiceGrid";
import { buildOptions } from "~/domain/options";
import { usePreferences } from "~/hooks/usePreferences";
import { useRuntime } from "~/hooks/useRuntime";

import Section from "./Section";

const THEME_OPTIONS = buildOptions({
  system: { label: "System" },
  light: { label: "Light" },
  dark: { label: "Dark" },
});

export default function ThemeSection() {
  const { preferences } = useRuntime();
  const theme = usePreferences((state) => state.theme);

  return (
    <Section title="Theme">
      <ChoiceGrid
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        minTileWidth={80}
        onChange={preferences.setTheme}
      />
    </Section>
  );
}
