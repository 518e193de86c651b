import { Platform } from "react-native";

import PickerDialogs from "./PickerDialogs";
import PickerSheet from "./PickerSheet";

/**
 * Open while it is mounted. Takes `mode` ("date" or "datetime"), `title`, `value`,
 * `minimumDate` and `maximumDate`, and calls either `onConfirm(date)` or `onDismiss()`.
 */
export default Platform.select({ android: PickerDialogs, ios: PickerSheet });
