import { registerRootComponent } from 'expo';
import { App } from '../App';
import { openConnection } from '../db/connection';
import { detachHiddenScreens } from './browser/detachHiddenScreens';
import { createPreviewServices, PIT_WALL_PICTURE } from './browser/previewServices';
import { simulateFontScale } from './browser/simulateFontScale';
import { seedDemoData } from './demo/seedDemoData';
import { seedField } from './demo/seedField';

/** Runs `seedData(services)` in one transaction, on a connection that closes before the app starts. */
async function runSeeder(services, seedData) {
  const connection = await openConnection(services.openDatabase);
  await connection.write((sql) => {
    const runCallback = (callback) => callback(sql);
    return seedData({ ...services, database: { read: runCallback, write: runCallback } });
  });
  await connection.read((sql) => sql.closeAsync());
}

async function loadDemoFarm(services, { demo }) {
  await seedDemoData(services, { picture: PIT_WALL_PICTURE, hasLongNames: demo === 'longNames' });

  // Without this, a reload would bring back the demo fields that have been deleted.
  const url = new URL(window.location);
  url.searchParams.delete('demo');
  window.history.replaceState(null, '', url);
}

/** The benchmark exposes `getBenchmarkData` to the page. */
async function loadBenchmarkData(services) {
  const { fields, photoFormats } = await window.getBenchmarkData();
  const pictures = await Promise.all(
    photoFormats.map((format) => services.images.encodeJpeg(PIT_WALL_PICTURE.uri, format)),
  );
  const addPicture = (session, index) => ({
    ...session,
    picture: pictures[index % pictures.length],
  });
  for (const field of fields) {
    await seedField(services, { ...field, sessions: field.sessions.map(addPicture) });
  }
}

async function startPreview() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createPreviewServices(options);
  if ('demo' in options) await runSeeder(services, (opened) => loadDemoFarm(opened, options));
  if ('benchmark' in options) await runSeeder(services, loadBenchmarkData);
  if (options.fontScale) simulateFontScale(Number(options.fontScale));
  registerRootComponent(() => <App services={services} />);
}

detachHiddenScreens();
startPreview();
