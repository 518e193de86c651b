import { useEffect } from "react";
import { useFormContext } from "react-hook-form";

import Notice from "~/components/Notice";
import { ASSESSMENT_SECTIONS } from "~/domain/assessmentSections";
import { getErrorMessage, getFieldErrorMessage } from "~/domain/errorMessages";
import { useIsSignedIn } from "~/hooks/useIsSignedIn";

function describeRejection(rejection) {
  const sectionTitles = ASSESSMENT_SECTIONS.filter(({ fieldNames }) =>
    rejection.fieldErrors.some(({ field }) => fieldNames.includes(field)),
  ).map(({ title }) => title);
  return sectionTitles.length > 0
    ? `Check ${sectionTitles.join(" and ")} below, then submit it again.`
    : getErrorMessage(rejection);
}

/** Explains an ended session and the server's `rejection`, whose field errors it sets on the form. */
export default function FormNotice({ rejection }) {
  const { setError } = useFormContext();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    for (const fieldError of rejection?.fieldErrors ?? []) {
      setError(fieldError.field, { message: getFieldErrorMessage(fieldError) });
    }
  }, [rejection, setError]);

  return (
    <>
      {!isSignedIn && (
        <Notice
          tone="yellow"
          icon="lock-clock"
          title="Your session has ended"
          message="You can still submit this assessment. It stays on this phone and sends after you sign in."
        />
      )}
      {rejection && (
        <Notice
          tone="red"
          title="This case was not accepted"
          message={describeRejection(rejection)}
        />
      )}
    </>
  );
}
