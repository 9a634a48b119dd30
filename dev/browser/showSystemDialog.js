/**
 * Stands in for a screen of the phone's own: shows `title`, each of `lines`, and each of `links`
 * (the properties of an anchor element). Resolves when it is closed.
 */
export function showSystemDialog({ title, lines = [], links = [] }) {
  const createElement = (tagName, properties) =>
    Object.assign(document.createElement(tagName), properties);
  const dialog = createElement('dialog', { ariaLabel: title });
  dialog.append(
    createElement('h2', { textContent: title }),
    ...lines.map((textContent) => createElement('p', { textContent })),
    ...links.map((link) => createElement('a', link)),
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
