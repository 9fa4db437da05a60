import { HOUR_MS } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { createOffer, OFFER_ID } from '../../../dev/testing/app/offerFixtures';
import {
  advanceTime,
  pressControl,
  TestApp,
} from '../../../dev/testing/app/TestApp';

it('reports a failed join, and disables the button at the end by the server’s clock', async () => {
  const app = new TestApp();
  app.api.clockOffsetMs = HOUR_MS;
  const offer = createOffer({
    endsAt: new Date(Date.now() + app.api.clockOffsetMs + 30_000).toISOString(),
  });
  app.api.offers = [offer];
  app.api.routes['GET /offers'] = () => ({ items: [offer], nextCursor: null });
  app.api.routes[`POST /offers/${OFFER_ID}/join`] = failWithNetworkError;
  await app.launchAndSignIn();
  await pressControl('All offers');

  await pressControl('Join');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();

  await advanceTime(60_000);
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});
