import { FAKE_PUSH_TOKEN } from '../dev/platform/createFakePushService';
import { getButton, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

const CODE_PATTERN = /^[A-Z0-9]{8}$/m;

test.beforeEach(async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Alerts');
  await getButton(page, 'Choose alerts').click();
});

test('an IP change sends exactly one push and one bot message', async ({
  page,
  server,
  pairMac,
}) => {
  const mac = await pairMac();
  await getButton(page, 'Set up Chat bot').click();
  await page.getByLabel('Chat id').fill('123456789');
  await getButton(page, 'Save').click();
  await getButton(page, 'Send a test by Chat bot').waitFor();
  for (const channel of ['Push', 'Chat bot']) {
    const chip = getButton(page, `IP address changed by ${channel}`);
    await expect(chip).toHaveAttribute('aria-selected', 'true');
  }

  mac.agent.changeWanIp('203.0.113.77');

  await expect(getButton(page, /^New alert: .*203\.0\.113\.77/)).toBeVisible();
  const expectedText = expect.stringMatching(/203\.0\.113\.24.*203\.0\.113\.77/s);
  const expectedMessages = {
    push: [{ token: FAKE_PUSH_TOKEN, message: expectedText }],
    bot: [{ chatId: '123456789', text: expectedText }],
    mail: [],
  };
  await expect.poll(() => server.control.getMessages()).toMatchObject(expectedMessages);
  // Runs the delivery sweep again, which would repeat a message that is not marked as sent.
  await server.control.advanceClock(60);
  expect(await server.control.getMessages()).toMatchObject(expectedMessages);
});

test('an address gets a test message once its code is entered', async ({ page, server }) => {
  const listMail = async () => (await server.control.getMessages()).mail;
  await getButton(page, 'Set up E-mail').click();
  await page.getByLabel('E-mail address').fill('alerts@example.com');
  await getButton(page, 'Send code').click();
  await expect.poll(listMail).toHaveLength(1);
  const [codeMail] = await listMail();
  await page
    .getByLabel('Code', { exact: true })
    .fill(codeMail?.text.match(CODE_PATTERN)?.[0] ?? '');
  await getButton(page, 'Confirm address').click();

  await getButton(page, 'Send a test by E-mail').click();

  const expectedMail = { to: 'alerts@example.com' };
  await expect.poll(listMail).toMatchObject([expectedMail, expectedMail]);
});

test('an alert in the inbox opens its machine and becomes read', async ({ page, pairMac }) => {
  const mac = await pairMac();
  await getButton(page, 'Back').click();
  mac.agent.changeWanIp('203.0.113.77');
  await getButton(page, 'Dismiss alert').click();

  await getButton(page, /^Unread: /).click();
  await getButton(page, 'Copy IP').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByText('All read')).toBeVisible();
});
