import { screen } from '@testing-library/react-native';
import { updateDisplayName } from '../../../src/services/account/account.js';
import { sendRecap } from '../../../src/services/recaps/sending.js';
import { startRecapScenario } from '../../support/features/recaps.js';
import { renderApp } from '../../support/renderApp.js';
import { joinFamily } from '../../support/sync.js';
import { OWNER_EMAIL } from '../../support/syncScenario.js';
import { pressButton } from '../../support/userActions.js';

const REFUSED_EMAIL = 'birgitta@example.test';

/** Emails a recap to two members, of whom the mail server refuses Birgitta. Returns the server. */
async function emailWithRefusedRecipient() {
  const { server, phone: owner, child, recap } = await startRecapScenario();
  await server.grantPremium(OWNER_EMAIL, '2099-12-31');
  const member = await joinFamily({ server, owner, child, role: 'viewer', email: REFUSED_EMAIL });
  await updateDisplayName(member.context, 'Birgitta');
  server.inbox.rejectedRecipients.add(REFUSED_EMAIL);
  await sendRecap(owner.context, recap.id);
  await renderApp(owner, { initialUrl: `/recap/${recap.id}` });
  await pressButton('Email the family');
  await pressButton('Send email');
  return server;
}

test('names the member whose email was refused', async () => {
  await emailWithRefusedRecipient();

  expect(
    await screen.findByText(
      'Emailed to one person, but not to Birgitta. If you try again, nobody gets it twice.',
    ),
  ).toBeOnTheScreen();
});

test('names that member again when a retry fails', async () => {
  await emailWithRefusedRecipient();
  await screen.findByText(/nobody gets it twice/);

  await pressButton('Send email');

  expect(
    await screen.findByText(/^The email could not be sent to Birgitta\. If/),
  ).toBeOnTheScreen();
});

test('emails only that member on a retry', async () => {
  const server = await emailWithRefusedRecipient();
  await screen.findByText(/nobody gets it twice/);
  server.inbox.rejectedRecipients.clear();

  await pressButton('Send email');

  expect(await screen.findByText('Emailed to one person')).toBeOnTheScreen();
});
