/** Scrolls the visible screen down by most of its height. */
export async function scrollPage(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, height * 0.75);
}
