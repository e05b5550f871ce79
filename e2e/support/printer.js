/** Opens the HTML that `page` last gave to the printer, at the size of an A4 sheet. */
export const openPrintedPage = async page => {
  const html = await page.evaluate(() =>
    sessionStorage.getItem('printer:html'),
  );
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: 794, height: 1123 });
  await printedPage.setContent(html);
  return printedPage;
};
