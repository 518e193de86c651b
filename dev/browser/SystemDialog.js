import { createPortal } from "react-dom";

function showDialog(element) {
  element?.showModal();
}

/** A dialog of the fake OS. It covers the app and the app's own modals. */
export default function SystemDialog({ title, onCancel, children }) {
  return createPortal(
    <dialog
      ref={showDialog}
      className="system-ui system-dialog"
      aria-label={title}
      onCancel={onCancel}
    >
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}
