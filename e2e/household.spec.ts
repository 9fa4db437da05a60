import { AppDriver } from './support/AppDriver';
import { CALL_TEST_OPTIONS, CallDevice } from './support/CallDevice';
import { pickDateTime } from './support/dateTimePicker';
import { expect, test } from './support/fixtures';

test.use(CALL_TEST_OPTIONS);

async function openHousehold(app: AppDriver) {
  await app.openTab('Menu');
  await app.getButton('Household').click();
}

test('a guest without a contract accepts, opens a door and is removed during a call', async ({
  app,
  browser,
  control,
  page,
}) => {
  const owner = await control.createSubscriber();
  const guest = await control.createSubscriber({ isLinked: false });
  await app.openSignedIn(owner);
  await openHousehold(app);
  await app.getButton('Invite someone').first().click();
  await app.getField('Phone number').fill(owner.phone);
  await app.getButton('Send invitation').click();
  await expect(app.getText('This number already has access')).toBeVisible();
  await app.getField('Phone number').fill(guest.phone.replace('+7', '8 '));
  await app.getField('Name (optional)').fill('Olga');
  await app.getButton(/^Access/).click();
  await page.getByRole('radio', { name: /Doors and barriers only/ }).click();
  await page.getByRole('switch', { name: 'Temporary access' }).click();
  await pickDateTime(page, 'Last day', '2099-03-04');
  await app.getButton('Send invitation').click();
  await expect(app.getHeading('Waiting for an answer')).toBeVisible();

  const guestPage = await browser.newPage();
  const guestApp = new CallDevice(guestPage);
  await guestPage.goto('/');
  const loginPage = await guestApp.openLoginPage();
  await loginPage.getByRole('tab', { name: 'SMS code' }).click();
  await loginPage.getByLabel('Phone number').fill(guest.phone);
  await loginPage.getByLabel('Phone number').press('Enter');
  const codeField = loginPage.getByLabel('Code from SMS');
  await codeField.waitFor();
  await codeField.fill(await control.getLatestCode(guest));
  await codeField.press('Enter');
  await expect(guestApp.getText('Last day: 4 March 2099')).toBeVisible();
  await guestApp.expectAccessible();
  await guestApp.getButton('Accept').click();

  await guestApp.getButton(/^Open.*Entrance 1/).click();
  await expect.poll(() => control.listRelayCommands(owner)).toHaveLength(1);
  await expect(guestApp.getBalance()).toBeHidden();
  await expect(guestPage.getByRole('tab')).toHaveText([
    /Home/,
    /Access/,
    /Menu/,
  ]);
  await expect(app.getHeading('People with access')).toBeVisible();
  await app.expectAccessible();

  await control.ringFlat(owner);
  await guestApp.answerCall();
  await app.getButton('Remove Olga').click();
  await app.confirmDialog('Remove');

  await expect(guestApp.getCallScreen()).toBeHidden();
  await expect(guestApp.getField('Contract number')).toBeVisible();
  await expect(app.getHeading('Share your home')).toBeVisible();
  await guestPage.close();
});

test('a subscriber declines on Home, accepts the next invitation and leaves', async ({
  app,
  browser,
  control,
}) => {
  const owner = await control.createSubscriber({ balance: 777 });
  const member = await control.createSubscriber({ balance: 111 });
  const ownerPage = await browser.newPage();
  const ownerApp = new AppDriver(ownerPage);
  await app.openSignedIn(member);
  await ownerApp.openSignedIn(owner);
  await openHousehold(ownerApp);
  async function inviteMember() {
    await expect(ownerApp.getHeading('Share your home')).toBeVisible();
    await ownerApp.getButton('Invite someone').first().click();
    await ownerApp.getField('Phone number').fill(member.phone);
    await ownerApp.getButton('Send invitation').click();
    await expect(ownerApp.getHeading('Waiting for an answer')).toBeVisible();
  }

  await inviteMember();
  await app.getButton('Decline').click();
  await app.confirmDialog('Decline');
  await expect(app.getHeading('You’re invited')).toBeHidden();

  await inviteMember();
  await app.getButton('Accept').click();
  await expect(app.getBalance()).toContainText('777');

  await openHousehold(app);
  await app.getButton('Leave this household').click();
  await app.confirmDialog('Leave');
  await app.openTab('Home');
  await expect(app.getBalance()).toContainText('111');
  await expect(ownerApp.getHeading('Share your home')).toBeVisible();
  await ownerPage.close();
});
