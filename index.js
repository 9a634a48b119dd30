import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { createDeviceServices } from './device/services';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

preventAutoHideAsync().catch(services.logError);
registerRootComponent(DeviceApp);
