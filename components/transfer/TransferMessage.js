import ErrorScene from '../../assets/illustrations/states/error.svg';
import TransferScene from '../../assets/illustrations/states/transfer.svg';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Shows and announces a state of an export or import. The children are the footer's buttons. */
export function TransferMessage({ title, message, isError = false, details, children }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollContent footer={children}>
      <EmptyState
        illustration={isError ? ErrorScene : TransferScene}
        title={title}
        message={message}
      >
        {details}
      </EmptyState>
    </ScrollContent>
  );
}
