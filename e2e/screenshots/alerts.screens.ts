import { subDays } from 'date-fns/subDays';

import { updateUser } from '../../src/api/generated';
import { getButton, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('inbox', async ({ page, sampleAccount }) => {
  const { desktop } = sampleAccount.macs;
  const detail = 'Memory pressure is critical. Final Cut Pro uses 21.4 GB.';
  desktop.agent.raiseAlert('memory_high', detail, subDays(new Date(), 1));
  await signIn(page, sampleAccount);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts', [390, 320]);
  await getButton(page, 'Mark all as read').click();
  desktop.agent.raiseAlert('cpu_high', 'CPU load has been at 97% for a minute. Docker is busiest.');
  await captureScreen(page, 'alert-in-app');
});

test('empty inbox with push denied', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.evaluate(() => globalThis.hostdeckPlatform.push.setPermission('denied'));
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-empty-push-denied', [390, 320]);
  await getButton(page, 'Choose alerts').click();
  await captureScreen(page, 'alert-settings-push-denied');
});

test('settings', async ({ page, owner }) => {
  await updateUser({ client: owner.client, body: { botChatId: '123456789' } });
  await signIn(page, owner);
  await openTab(page, 'Alerts');
  await getButton(page, 'Choose alerts').click();
  await captureScreen(page, 'alert-settings', [390, 320]);
  await getButton(page, 'High CPU load by Push').click();
  await getButton(page, 'Memory pressure by Push').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alert-settings-rules');
  await getButton(page, 'Storage nearly full by Push').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alert-settings-end', [390, 320]);

  await getButton(page, 'Change Chat bot').click();
  await captureScreen(page, 'alert-settings-bot');
  await getButton(page, 'Close').click();
  await getButton(page, 'Set up E-mail').click();
  await captureScreen(page, 'alert-settings-email');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill('AAAAAAAA');
  await getButton(page, 'Confirm address').click();
  await captureScreen(page, 'alert-settings-email-code');
});
