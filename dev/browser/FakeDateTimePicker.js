import moment from "moment";

import SystemDialog from "./SystemDialog";

const INPUTS_BY_MODE = {
  date: { label: "Date", type: "date", format: moment.HTML5_FMT.DATE },
  datetime: {
    label: "Date and time",
    type: "datetime-local",
    format: moment.HTML5_FMT.DATETIME_LOCAL,
  },
};

export default function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { label, type, format } = INPUTS_BY_MODE[mode];
  const formatDate = (date) => date && moment(date).format(format);

  function confirmDate(event) {
    event.preventDefault();
    onConfirm(moment(event.target.elements.date.value).toDate());
  }

  return (
    <SystemDialog title={title} onCancel={onDismiss}>
      <form data-testid="date-picker" onSubmit={confirmDate}>
        <input
          required
          name="date"
          aria-label={label}
          type={type}
          defaultValue={formatDate(value)}
          min={formatDate(minimumDate)}
          max={formatDate(maximumDate)}
        />
        <button type="submit">Done</button>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </form>
    </SystemDialog>
  );
}
