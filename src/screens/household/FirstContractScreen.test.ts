import { screen } from '@testing-library/react-native';
import { CONTRACT_ID, createPage } from '../../../dev/testing/app/fixtures';
import { TestApp } from '../../../dev/testing/app/TestApp';

it('shows an invitation that predates the account, which Home does not report', async () => {
  const app = new TestApp();
  app.api.contracts = [];
  app.api.routes['GET /invitations'] = () =>
    createPage([
      {
        id: CONTRACT_ID,
        address: '12 Garden Street, flat 45',
        inviterPhone: null,
        role: 'member',
        endDate: null,
      },
    ]);

  await app.launchAndSignIn();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});
