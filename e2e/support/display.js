export const REGULAR_DISPLAY = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};

export const SMALL_DISPLAY = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
};

/** Emulates a phone's size and its safe area insets. */
export async function setDisplay(page, { width, height, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}

/**
 * Waits until the DOM stops changing, since React Native animates from JavaScript.
 * An endless animation, such as a spinner, ends the wait at the frame limit.
 */
export function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    const FRAME_LIMIT = 60;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });

    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < FRAME_LIMIT; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
      if (unchangedFrameCount === STABLE_FRAME_COUNT) break;
    }
    observer.disconnect();
  });
}

/** Returns the text of each visible text or control that crosses a side of the display. */
export function findHorizontalOverflow(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const { clientWidth } = document.documentElement;

    function crossesSide(element) {
      const { left, right } = element.getBoundingClientRect();
      return left < -TOLERANCE_PX || right > clientWidth + TOLERANCE_PX;
    }

    function isScrolledOrTruncated({ parentElement }) {
      if (!parentElement) return false;
      const { overflowX, textOverflow } = getComputedStyle(parentElement);
      return (
        ["auto", "scroll"].includes(overflowX) ||
        textOverflow === "ellipsis" ||
        isScrolledOrTruncated(parentElement)
      );
    }

    // react-native-web gives each Text a `dir` attribute.
    return [...document.body.querySelectorAll("[dir], [role], input, textarea")]
      .filter(crossesSide)
      .filter((element) => !element.closest("[aria-hidden=true], [inert]"))
      .filter((element) => !isScrolledOrTruncated(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
