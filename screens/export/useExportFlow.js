import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTransferTask } from '../../hooks/useTransferTask';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { createExportFile } from '../../importExport/export/createExportFile';
import { useFeedback } from '../../providers/feedback';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

/** Exports `field`, or all fields if it is null, to a `file` and opens the share sheet. */
export function useExportFlow(field) {
  const navigation = useNavigation();
  const services = useServices();
  const { files, sharing, logError } = services;
  const { t } = useTranslator();
  const { showSnackbar } = useFeedback();
  const updateSettings = useUpdateSettings();
  const { percent, runTask, cancelTask } = useTransferTask(t('transfer.exportCancelled'));
  const [outcome, setOutcome] = useState({});
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile({ path, fileName }) {
    setIsSharing(true);
    try {
      const uri = files.getUri(path);
      await sharing.shareFile({ uri, mimeType: 'application/json', title: fileName });
    } catch (error) {
      logError(error);
      showSnackbar({ message: t('transfer.shareFailed') });
    } finally {
      setIsSharing(false);
    }
  }

  async function startExport() {
    const newOutcome = await runTask((options) => createExportFile(services, field, options));
    setOutcome(newOutcome);
    if (newOutcome.value) await shareFile(newOutcome.value);
  }

  const { value: file, error } = outcome;

  /** The share sheet also resolves when it is dismissed, so only the user can confirm a backup. */
  async function confirmSaved() {
    if (field === null) await updateSettings({ lastExportedAt: file.exportedAt });
    navigation.goBack();
  }

  return { confirmSaved, percent, file, error, isSharing, startExport, cancelTask, shareFile };
}
