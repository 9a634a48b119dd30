import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export const mail = {
  /** On iOS this requires an account in Apple's Mail; on Android, any `mailto:` handler. */
  isAvailable: () => isAvailableAsync(),

  /** Resolves when the draft closes. The status is dropped: Android always reports "sent". */
  async openDraft({ subject, attachmentUri }) {
    await composeAsync({ subject, attachments: [attachmentUri] });
  },
};
