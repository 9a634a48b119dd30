import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** The message beside an invalid input. Renders nothing without a `message`. */
export function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="labelSmall" color="error">
      {message}
    </AppText>
  );
}
