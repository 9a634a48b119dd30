import { openConnection } from '../../db/connection';
import { recoverInterruptedWork } from '../../db/recovery';
import { listPhotoFileNames } from './testServices';

const INFALLIBLE_METHOD_NAMES = ['getUri', 'getAvailableBytes', 'isInTransactionAsync'];
const HANDLE_METHOD_NAMES = ['openReader', 'openWriter'];

/** Returns `target` with `beforeCall` run ahead of each method, also of the handles that it opens. */
function interceptMethods(target, beforeCall) {
  const wrapMethod =
    (name) =>
    async (...parameters) => {
      beforeCall(name);
      const result = await target[name](...parameters);
      return HANDLE_METHOD_NAMES.includes(name) ? interceptMethods(result, beforeCall) : result;
    };
  return Object.fromEntries(
    Object.keys(target).map((name) => [
      name,
      INFALLIBLE_METHOD_NAMES.includes(name) ? target[name] : wrapMethod(name),
    ]),
  );
}

/** Returns whether the fault was reached. */
async function runWithFault({ services, runOperation, faultIndex, isCrash }) {
  let callCount = -Infinity;
  function countCall(methodName) {
    const index = callCount;
    callCount += 1;
    if (index === faultIndex || (isCrash && index > faultIndex)) {
      throw new Error(`Injected fault: methodName=${methodName}, index=${index}`);
    }
  }

  const database = await openConnection(async () =>
    interceptMethods(await services.openDatabase(), countCall),
  );
  const files = interceptMethods(services.files, countCall);
  callCount = 0;
  const [outcome] = await Promise.allSettled([
    runOperation({ ...services, database, files, logError: jest.fn() }),
  ]);

  const wasFaultReached = callCount > faultIndex;
  if (outcome.status === 'rejected' && !wasFaultReached) throw outcome.reason;
  return wasFaultReached;
}

async function findPhotoMismatches(services) {
  const rows = await services.database.read((sql) =>
    sql.getAllAsync(
      'SELECT fileName FROM profilePhotos UNION SELECT photoFileName FROM subtestDrafts',
    ),
  );
  const referencedNames = rows.map((row) => row.fileName).filter(Boolean);
  const storedNames = await listPhotoFileNames(services);
  return {
    orphanFileCount: storedNames.filter((name) => !referencedNames.includes(name)).length,
    missingFileCount: referencedNames.filter((name) => !storedNames.includes(name)).length,
  };
}

/**
 * Runs `runOperation(services)` on new services once for each database and file call that it
 * makes, failing that call, and once without a fault. With `isCrash` every later call fails too,
 * as if the app were killed. After each run the app's start-up recovery runs.
 *
 * Returns the distinct outcomes in order of appearance, each
 * `{ state: await readState(services), orphanFileCount, missingFileCount }`.
 */
export async function collectFaultOutcomes({ createServices, runOperation, readState, isCrash }) {
  const outcomesByText = new Map();
  for (let faultIndex = 0, wasFaultReached = true; wasFaultReached; faultIndex += 1) {
    const services = await createServices();
    wasFaultReached = await runWithFault({ services, runOperation, faultIndex, isCrash });

    const restartedServices = {
      ...services,
      database: await openConnection(services.openDatabase),
    };
    await recoverInterruptedWork(restartedServices);
    const outcome = {
      state: await readState(restartedServices),
      ...(await findPhotoMismatches(restartedServices)),
    };
    outcomesByText.set(JSON.stringify(outcome), outcome);
  }
  return [...outcomesByText.values()];
}
