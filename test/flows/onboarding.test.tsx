import { launchApp, pressSystemBack } from '../support/launchApp';
import { press, queryControl } from '../support/user';

it("returns to the previous step on Android's Back", async () => {
  await launchApp({ settings: { noticeAcceptedAt: null } });
  await press('Continue');
  expect(queryControl('Continue')).toBeNull();

  await pressSystemBack();
  expect(queryControl('Continue')).not.toBeNull();
});
