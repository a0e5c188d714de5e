import { pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';

const WORKBENCH_VIEWPORT = { width: 1280, height: 900 };

test('shows a night that the preview panel adds to the health store', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session, context: { viewport: WORKBENCH_VIEWPORT } });
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: /Connect health data/ }).click();
  await phone.getByRole('button', { name: 'Connect health data', exact: true }).click();

  await pressButton(page, /Add a night/);

  await expectVisible(phone.getByText('Recorded by Apple Watch'));
});
