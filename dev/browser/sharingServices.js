import { showSystemDialog } from './showSystemDialog';

/** Shows a shared file with links that open and download it. */
async function showFile({ title, lines, uri, mimeType }) {
  const fileName = decodeURIComponent(uri.split('/').at(-1));
  const bytes = await (await fetch(uri)).arrayBuffer();
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await showSystemDialog({
    title,
    lines: [...lines, fileName],
    links: [
      { textContent: 'Open', href, target: '_blank' },
      { textContent: 'Download', href, download: fileName },
    ],
  });
}

export function createPreviewSharingServices() {
  return {
    sharing: {
      shareFile: ({ uri, mimeType, title }) =>
        showFile({ title: 'Share sheet', lines: [title], uri, mimeType }),
    },
  };
}
