import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { deliverFile } from './files/deliverFile';
import { PrintTimeoutError } from './files/printReport';

const IDLE_STATE = { step: null, failure: null };

class JobCancelledError extends Error {
  name = 'JobCancelledError';
}

/**
 * Creates a file with `createFile(job, content)` and hands it to another app. `step` is set while that runs
 * and `failure` after an error. Closing the screen cancels the job.
 */
export function useReportJob({ title, content, createFile }) {
  const services = useServices();
  const translator = useTranslator();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startJob(channel) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function enterStep(step) {
      if (signal.aborted) throw new JobCancelledError(`Cancelled before step.name=${step.name}`);
      setState({ step, failure: null });
    }

    const job = { services, translator, title, enterStep };
    let phase = 'creation';
    try {
      enterStep({ name: 'starting', fraction: 0 });
      const file = await createFile(job, content);
      phase = 'delivery';
      await deliverFile(job, file, channel);
      if (!signal.aborted) setState(IDLE_STATE);
    } catch (error) {
      if (error instanceof JobCancelledError) return;
      services.logError(error);
      const cause = error instanceof PrintTimeoutError ? 'timeout' : phase;
      if (!signal.aborted) setState({ step: null, failure: { cause, channel } });
    }
  }

  function cancelJob() {
    controllerRef.current.abort();
    setState(IDLE_STATE);
  }

  return { ...state, startJob, cancelJob };
}
