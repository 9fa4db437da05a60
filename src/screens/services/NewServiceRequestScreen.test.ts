import { screen } from '@testing-library/react-native';
import {
  CONTRACT_ID,
  SERVER_TIME,
  USER_ID,
} from '../../../dev/testing/app/fixtures';
import { pressControl, TestApp } from '../../../dev/testing/app/TestApp';

const SERVICE = {
  id: USER_ID,
  contractId: CONTRACT_ID,
  kind: 'tv',
  tariffName: 'TV Family',
  monthlyPrice: 390,
  status: 'active',
};

it('takes today from the server’s clock and the contract’s zone', async () => {
  const app = new TestApp();
  app.api.clockOffsetMs =
    Date.parse('2025-03-04T21:30Z') - Date.parse(SERVER_TIME);
  app.api.routes['GET /services'] = () => ({
    items: [SERVICE],
    nextCursor: null,
  });
  await app.launchAndSignIn();
  await pressControl(/^Menu/);
  await pressControl('Services and tariffs');
  await pressControl('Request suspension');
  expect(screen.getByLabelText('Desired date: 5 March')).toBeOnTheScreen();

  await pressControl(/^Service:/);
  await pressControl(/TV Family/, 'radio');
  await pressControl('Send request');

  expect(JSON.parse(app.api.listRequests('POST /requests')[0].data)).toEqual({
    contractId: CONTRACT_ID,
    serviceId: SERVICE.id,
    action: 'suspend',
    desiredDate: '2025-03-05',
    comment: '',
  });
});
