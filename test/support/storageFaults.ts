import AsyncStorage from '@react-native-async-storage/async-storage';

import { restartApp } from './launchApp';
import { allowLoggedError } from './loggedErrors';

/** After the restart, each query of `table` fails. */
export async function restartWithDamagedTable(device, table, url) {
  allowLoggedError(/malformed/);
  device.file.zeroRootPage(table);
  await restartApp(device, url);
}

/** After the restart, the app's first read of the settings fails. */
export async function restartWithUnreadableSettings(device) {
  // `restartApp` makes one read of its own before the app starts.
  AsyncStorage.getItem
    .mockImplementationOnce(AsyncStorage.getItem.getMockImplementation())
    .mockRejectedValueOnce(new Error('Injected failure'));
  await restartApp(device);
}

/** After the restart, each statement that contains `text` waits for the returned function. */
export async function restartWithBlockedStatement(device, text) {
  let releaseStatements;
  const released = new Promise((resolve) => (releaseStatements = resolve));
  const { openConnection } = device.file;
  jest.spyOn(device.file, 'openConnection').mockImplementation(async () => {
    const methods = Object.entries(await openConnection()).map(([name, method]) => [
      name,
      async (sql, parameters) => {
        if (sql?.includes(text)) await released;
        return method(sql, parameters);
      },
    ]);
    return Object.fromEntries(methods);
  });
  await restartApp(device);
  return releaseStatements;
}
