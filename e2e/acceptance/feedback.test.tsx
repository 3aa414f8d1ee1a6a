import { screen } from '@testing-library/react-native';
import { openTab, tap, type } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { openFamily } from './support/phones.ts';

async function sendFeedback(text) {
  await openTab('Me');
  await tap(/^Feedback/);
  await type('Your feedback', text);
  await tap('Send');
}

test('check 12: feedback sent offline is queued, and changes to sent after reconnecting', async () => {
  const { phone } = await openFamily({ journal: [mia] });
  phone.network.setOnline(false);

  await sendFeedback('More animals, please');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  phone.network.setOnline(true);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('feedback reaches the server with the app’s version', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });

  await sendFeedback('More animals, please');
  await screen.findByText('Sent');

  const feedback = (await owner.pull()).documents.filter(({ type }) => type === 'feedback');
  expect(feedback).toMatchObject([{ text: 'More animals, please', appVersion: phone.appVersion }]);
});
