import { useRef } from "react";

import { ASSESSMENT_SECTIONS } from "~/domain/assessmentSections";
import { useTheme } from "~/theme";

/** `scrollToFirstError` shows the first registered section that has an error in `form`, if any. */
export function useErrorScroll(form) {
  const { animation, spacing } = useTheme();
  const scrollViewRef = useRef(null);
  const sectionViewsRef = useRef(new Map());

  function registerSection(section, view) {
    sectionViewsRef.current.set(section, view);
  }

  function scrollToFirstError() {
    const scrollView = scrollViewRef.current;
    const section = ASSESSMENT_SECTIONS.find(({ fieldNames }) =>
      fieldNames.some((name) => form.getFieldState(name).invalid),
    );
    sectionViewsRef.current
      .get(section)
      ?.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
        scrollView.scrollTo({
          y: top - spacing.md,
          animated: animation.scale > 0,
        }),
      );
  }

  return { scrollViewRef, registerSection, scrollToFirstError };
}
