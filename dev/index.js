import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { openConnection } from '../db/connection';
import { createPreviewServices, PIT_WALL_PICTURE } from './browser/previewServices';
import { simulateFontScale } from './browser/simulateFontScale';
import { seedDemoData } from './demo/seedDemoData';

async function loadDemoFarm(services, options) {
  const database = await openConnection(services.openDatabase);
  await seedDemoData(
    { ...services, database },
    { picture: PIT_WALL_PICTURE, hasLongNames: options.demo === 'longNames' },
  );
  await database.read((sql) => sql.closeAsync());

  // Without this, a reload would bring back the demo fields that have been deleted.
  const url = new URL(window.location);
  url.searchParams.delete('demo');
  window.history.replaceState(null, '', url);
}

async function startPreview() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createPreviewServices(options);
  if ('demo' in options) await loadDemoFarm(services, options);
  if (options.fontScale) simulateFontScale(Number(options.fontScale));
  registerRootComponent(() => <App services={services} />);
}

// Detaches inactive tabs, as a phone does by default.
enableScreens();
startPreview();
