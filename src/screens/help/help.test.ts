import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { USER_ID } from '../../../dev/testing/app/fixtures';
import { pressControl, TestApp } from '../../../dev/testing/app/TestApp';
import { searchFaq } from './faqSearch';

it.each([
  ['en', 'wifi SLOW?', 1],
  ['en', 'isnt', 1],
  ['en', 'wifi television', 0],
  ['ru', ' платеж  где', 1],
])('in %s, %j finds %i entries', (language, searchText, entryCount) => {
  const entry = {
    question: { en: 'Why is Wi-Fi slow?', ru: 'Где мой платёж?' },
    answer: { en: 'It isn’t the tariff.', ru: 'В пути.' },
  };
  expect(searchFaq([entry], language, searchText)).toHaveLength(entryCount);
});

it('calls support offline and signed out, without an earlier visit to Contacts', async () => {
  const app = new TestApp();
  const emptyHelp = app.api.routes['GET /help']();
  const contact = {
    id: USER_ID,
    name: { en: 'Support', ru: 'Поддержка' },
    phone: '+7 495 555-01-00',
    hours: { en: '24/7', ru: '24/7' },
    position: 1,
  };
  app.api.routes['GET /help'] = () => ({ ...emptyHelp, contacts: [contact] });
  await app.launch();

  app.api.routes['GET /help'] = failWithNetworkError;
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await app.relaunch();
  await pressControl('Contact us');
  await pressControl(/^Call Support/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+74955550100');
  expect(screen.getByText('24/7')).toBeOnTheScreen();
});
