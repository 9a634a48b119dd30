/** Returns each page's `{ widthPt, heightPt, text, imageCount }`. White space is collapsed. */
export async function readPdfPages(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;

  async function readPage(pageNumber) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray: operators } = await page.getOperatorList();
    const [, , widthPt, heightPt] = page.view.map(Math.round);
    const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
    return {
      widthPt,
      heightPt,
      text: text.replace(/\s+/g, ' '),
      imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length,
    };
  }

  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => readPage(index + 1)));
}
