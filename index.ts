import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createDeviceServices());
