import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTransferTask } from '../../hooks/useTransferTask';
import { applyImport } from '../../importExport/import/applyImport';
import { buildPreview } from '../../importExport/import/buildPreview';
import { prepareImport } from '../../importExport/import/prepareImport';
import { classifyError, deleteWorkDirectory } from '../../importExport/storage';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

function buildPreviewState(prepared, shouldUseNewer) {
  return { prepared, shouldUseNewer, preview: buildPreview(prepared.comparison, shouldUseNewer) };
}

/**
 * Takes a file from `initialSource`, or else from the picker, through its `preview` to `isImported`
 * or an `error`.
 */
export function useImportFlow(initialSource) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const services = useServices();
  const { t } = useTranslator();
  const { percent, runTask, cancelTask } = useTransferTask(t('transfer.importCancelled'));
  const [state, setState] = useState({});
  const { prepared, preview, shouldUseNewer } = state;

  async function readSource(source) {
    setState({});
    const { value, error } = await runTask((options) => prepareImport(services, source, options));
    setState(value ? buildPreviewState(value, false) : { error });
  }

  function openFile({ knownSource, onCancel } = {}) {
    return Promise.resolve(knownSource ?? services.documentPicker.pickFile()).then(
      (source) => (source ? readSource(source) : onCancel?.()),
      (error) => setState({ error: classifyError(services, error, 'unavailable') }),
    );
  }

  async function confirmImport() {
    const { error, isCancelled } = await runTask((options) =>
      applyImport(services, prepared, { ...options, shouldUseNewer }),
    );
    setState(error || isCancelled ? { error } : { preview, shouldUseNewer, isImported: true });
    await queryClient.invalidateQueries();
  }

  const startFlow = useEffectEvent((onCancel) =>
    openFile({ knownSource: initialSource, onCancel }),
  );
  const closeScreen = useEffectEvent(() => navigation.goBack());
  useEffect(() => {
    // On Android a file from another app closes the picker, and that file's flow must stay open.
    let isMounted = true;
    startFlow(() => isMounted && closeScreen());
    return () => {
      isMounted = false;
    };
  }, []);

  useEffect(() => {
    if (!prepared) return undefined;
    return () => deleteWorkDirectory(services, prepared.directory);
  }, [services, prepared]);

  return {
    ...state,
    percent,
    cancelTask,
    pickFile: () => openFile(),
    confirmImport,
    setShouldUseNewer: (value) => setState(buildPreviewState(prepared, value)),
  };
}
