export function openTab(page, title) {
  return page.getByRole("tab", { name: title }).click();
}

/** Scrolls the heading `title` to the top of its screen. */
export function scrollToHeading(page, title) {
  return page
    .getByRole("heading", { name: title, exact: true })
    .evaluate((heading) => {
      heading.scrollIntoView({ block: "start", container: "nearest" });
    });
}
