import { Buffer } from 'buffer';
import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../theme/fonts';
import { showSystemDialog } from './showSystemDialog';

const PDF_EXTENSION = /\.pdf$/;
const HTML_NOTICE = 'The preview cannot make a PDF. These links give the HTML that a phone prints.';

/** Shows a shared file with links that open and download it. */
async function showFile({ title, lines, uri, mimeType }) {
  const fileName = decodeURIComponent(uri.split('/').at(-1));
  const isPrintedHtml = PDF_EXTENSION.test(fileName);
  const bytes = await (await fetch(uri)).arrayBuffer();
  const type = isPrintedHtml ? 'text/html' : mimeType;
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  await showSystemDialog({
    title,
    lines: [...lines, fileName, ...(isPrintedHtml ? [HTML_NOTICE] : [])],
    links: [
      { textContent: 'Open', href, target: '_blank' },
      { textContent: 'Download', href, download: fileName.replace(PDF_EXTENSION, '.html') },
    ],
  });
}

/** A phone has its fonts in the app bundle, so they are fetched before the network can go away. */
function createPreviewAssets() {
  const fetchBytes = async (assetModule) =>
    (await fetch(Asset.fromModule(assetModule).uri, { priority: 'low' })).arrayBuffer();
  const bytesByModule = new Map(
    Object.values(FONT_ASSETS).map((assetModule) => [assetModule, fetchBytes(assetModule)]),
  );
  return {
    readBase64: async (assetModule) =>
      Buffer.from(await bytesByModule.get(assetModule)).toString('base64'),
  };
}

/** Keeps the HTML in place of a PDF. `fault` is 'failing', 'stalled' or undefined. */
function createPreviewPrinter(fault) {
  return {
    needsCssMargins: true,
    async printToPdf(html) {
      if (fault === 'failing') throw new Error('An error occurred while writing the PDF data');
      if (fault === 'stalled') return new Promise(() => {});
      return URL.createObjectURL(new Blob([html]));
    },
  };
}

export function createPreviewSharingServices(options) {
  return {
    assets: createPreviewAssets(),
    mail: {
      isAvailable: async () => options.mail !== 'unavailable',
      openDraft: ({ subject, attachmentUri }) =>
        showFile({ title: 'Mail draft', lines: [`Subject: ${subject}`], uri: attachmentUri }),
    },
    printer: createPreviewPrinter(options.printer),
    sharing: {
      shareFile: ({ uri, mimeType, title }) =>
        showFile({ title: 'Share sheet', lines: [title], uri, mimeType }),
    },
  };
}
