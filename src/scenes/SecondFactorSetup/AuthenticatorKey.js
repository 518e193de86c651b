import { useState } from "react";
import { View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import Notice from "~/components/Notice";
import { useSnackbar } from "~/components/SnackbarHost";
import Text from "~/components/Text";
import { useDevice } from "~/hooks/useDevice";
import { makeStyles } from "~/theme";

/** Returns `totpSecret` in lines of four groups of four characters. */
function formatSecret(totpSecret) {
  return totpSecret
    .match(/.{1,16}/g)
    .map((line) => line.match(/.{1,4}/g).join(" "))
    .join("\n");
}

export default function AuthenticatorKey({ totpUri, totpSecret }) {
  const styles = useStyles();
  const { clipboard, links } = useDevice();
  const showSnackbar = useSnackbar();
  const [isAppMissing, setIsAppMissing] = useState(false);

  async function openAuthenticator() {
    setIsAppMissing(!(await links.openUrl(totpUri)));
  }

  async function copySecret() {
    await clipboard.copyText(totpSecret);
    showSnackbar("Setup key copied.");
  }

  return (
    <Card>
      <Button
        label="Add to authenticator"
        icon="open-in-new"
        variant="tonal"
        onPress={openAuthenticator}
      />
      {isAppMissing && (
        <Notice
          tone="yellow"
          title="This phone has no authenticator app."
          message="Install one, or type the key into an authenticator on another device."
        />
      )}
      <View style={styles.keyRow}>
        <View style={styles.keyTexts}>
          <Text variant="caption" color="onSurfaceVariant">
            Or enter this setup key
          </Text>
          <Text selectable variant="bodyStrong" testID="setup-key">
            {formatSecret(totpSecret)}
          </Text>
        </View>
        <IconButton
          icon="content-copy"
          label="Copy setup key"
          variant="tonal"
          onPress={copySecret}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  keyRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  keyTexts: { flex: 1, gap: 2 },
}));
