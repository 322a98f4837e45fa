import { type PropsWithChildren, type ReactNode, use } from 'react';
import { LogBox, Platform } from 'react-native';

import { createDatabase } from '@/lib/database/createDatabase';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createDatabaseFile } from '@/services/device/databaseFile';
import type { Services } from '@/services/services';

import { loadBrowserFonts } from './browserFonts';
import { createBrowserDatabaseFile, createBrowserServices } from './browserServices';
import { createDevControls } from './devControls';
import { DevPanel } from './DevPanel';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeReminders } from './fakes/fakeReminders';
import { injectDatabaseFaults } from './fakes/injectDatabaseFaults';
import { createOutcomes } from './fakes/outcomes';

// react-native-modal subscribes to BackHandler, which the browser preview lacks.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

const outcomes = { ...createOutcomes(), ...globalThis.anbaiInitialOutcomes };
const billing = createFakeBilling(outcomes);
const reminders = createFakeReminders(outcomes);
const isBrowser = Platform.OS === 'web';
const platformServices = isBrowser ? createBrowserServices(outcomes) : createDeviceServices();
const databaseFile = isBrowser ? createBrowserDatabaseFile() : createDatabaseFile();
const services: Services = {
  ...platformServices,
  database: createDatabase(
    injectDatabaseFaults(databaseFile, outcomes),
    platformServices.photoStorage.retainPhotos,
  ),
  billing,
  reminders,
};
const controls = createDevControls(services, { billing, reminders }, outcomes);
globalThis.anbai = controls;

const fontsLoaded = isBrowser ? loadBrowserFonts() : Promise.resolve();

function DevWrapper({ children }: PropsWithChildren): ReactNode {
  use(fontsLoaded);
  return <DevPanel controls={controls}>{children}</DevPanel>;
}

registerApp(services, DevWrapper);
