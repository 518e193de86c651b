import { useState } from "react";

import IconButton from "~/components/IconButton";

import ExportSheet from "./ExportSheet";

/** A header button that opens an ExportSheet with the given props. */
export default function ExportButton(sheetProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="export-variant"
        label={sheetProps.title}
        variant="header"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet {...sheetProps} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
