export function openTab(page, title) {
  return page.getByRole("tab", { name: title }).click();
}

export function scrollToHeading(page, title) {
  return page
    .getByRole("heading", { name: title, exact: true })
    .evaluate((heading) => {
      heading.style.scrollMarginTop = "32px";
      heading.scrollIntoView();
    });
}
