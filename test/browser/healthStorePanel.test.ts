import { pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';

test('shows a night that the preview panel adds to the health store', async ({
  openWorkbench,
  user,
}) => {
  const { panel, phone } = await openWorkbench({ session: user.session });
  await phone.getByRole('button', { name: /Connect health data/ }).click();
  await phone.getByRole('button', { name: 'Connect health data', exact: true }).click();

  await pressButton(panel, /Add a night/);

  await expectVisible(phone.getByText('Recorded by Apple Watch'));
});
