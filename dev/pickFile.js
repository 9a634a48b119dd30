/** Taps a button that opens the document picker, and picks a file with `content`. */
export async function pickFile(driver, buttonName, content) {
  const [fileChooser] = await Promise.all([
    driver.page.waitForEvent('filechooser'),
    driver.tapButton(buttonName),
  ]);
  const buffer = Buffer.from(content);
  await fileChooser.setFiles({ name: 'spadtag.json', mimeType: 'application/json', buffer });
}
