import { StyleSheet } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "~/components/Header";
import Text from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import TextField from "~/containers/fields/TextField";
import FormError from "~/containers/FormError";
import { MAX_REFERRAL_COUNT } from "~/domain/referrals";
import { MAX_LENGTHS } from "~/domain/textRules";
import { MIN_TOUCH_TARGET_SIZE } from "~/theme";

const LIMIT_MESSAGE = `A case can have up to ${MAX_REFERRAL_COUNT} referrals.`;

/** Belongs in the Footer, because the end of a long directory is too far to scroll to. */
export default function NotePanel({ isAtLimit }) {
  useAnnouncement(isAtLimit && LIMIT_MESSAGE);

  return (
    <>
      <FormError />
      {isAtLimit && (
        <Text
          variant="captionStrong"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {LIMIT_MESSAGE}
        </Text>
      )}
      <TextField
        isLabelHidden
        multiline
        name="note"
        label="Note for the referral"
        placeholder="Note for the referral (optional)"
        maxLength={MAX_LENGTHS.note}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET_SIZE, maxHeight: 96 },
});
