import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { App } from './App';
import { createDeviceServices } from './device/services';

// Android can mount the app again in the same process, so each mount has its own services.
function DeviceApp() {
  const [services] = useState(createDeviceServices);
  return <App services={services} />;
}

preventAutoHideAsync().catch(console.error);
registerRootComponent(DeviceApp);
