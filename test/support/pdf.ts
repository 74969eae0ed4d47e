/** Prints markup on the smaller of the two paper sizes, and counts the pages. */
export async function pagesOf(page, markup, path) {
  await page.setContent(markup);
  return (await page.pdf({ format: "Letter", path })).toString("latin1").match(/\/Type \/Page\b/g)
    .length;
}
