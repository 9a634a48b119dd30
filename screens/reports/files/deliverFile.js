/**
 * Hands a file to another app, and resolves when the user returns. `channel` is 'mail' or 'share';
 * without a mail app both open the share sheet.
 */
export async function deliverFile({ services, title, enterStep }, { path, mimeType }, channel) {
  const { files, mail, sharing } = services;
  const uri = files.getUri(path);

  if (channel === 'mail' && (await mail.isAvailable())) {
    enterStep({ name: 'mail', fraction: 1 });
    await mail.openDraft({ subject: title, attachmentUri: uri });
    return;
  }
  enterStep({ name: channel === 'mail' ? 'noMailApp' : 'share', fraction: 1 });
  await sharing.shareFile({ uri, mimeType, title });
}
