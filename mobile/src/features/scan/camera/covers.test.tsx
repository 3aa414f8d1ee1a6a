import { screen } from '@testing-library/react-native';
import { choose, tap } from '../../../../test/actions.ts';
import { mia } from '../../../../test/journal.ts';
import { openApp, restartApp } from '../../../../test/render-app.tsx';
import { MOON_PICNIC_COVER, openScan } from '../../../../test/scanning.ts';
import { testServices } from '../../../../test/stand-ins/test-services.tsx';

async function openCamera(services = testServices()) {
  services.textRecognition.willRead(MOON_PICNIC_COVER);
  await openApp({ journal: [mia], services });
  await openScan();
  return services;
}

async function photographCover() {
  await tap('Take photo');
  await screen.findByLabelText('Title');
}

test('a photographed cover proposes its title, author and publisher', async () => {
  await openCamera();

  await photographCover();

  const proposed = ['Title', 'Author', 'Publisher'].map((label) => screen.getByLabelText(label).props.value);
  expect(proposed).toEqual(['Moon Picnic', 'Tom Reed', 'Lamplight Press']);
});

test('another line of the cover is one tap away', async () => {
  await openCamera();
  await photographCover();

  await tap('Use A Bedtime Feast as the title');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A Bedtime Feast');
});

test('a cover with nothing to read says so', async () => {
  const phone = await openCamera();
  phone.textRecognition.willRead();

  await photographCover();

  expect(screen.getByText('No text found—type it in.')).toBeOnTheScreen();
});

test('the script follows the phone’s language', async () => {
  const phone = await openCamera(testServices({ locale: { tag: 'zh-CN', language: 'zh' } }));

  await photographCover();

  expect(phone.textRecognition.calls).toMatchObject([{ script: 'Chinese' }]);
});

test('a switched script is remembered', async () => {
  const phone = await openCamera();
  await choose('Read Korean');
  await screen.findByRole('radio', { name: 'Read Korean', checked: true });

  await restartApp(phone);
  await openScan();
  await photographCover();

  expect(phone.textRecognition.calls).toMatchObject([{ script: 'Korean' }]);
});

test('when the camera does not start, a cover can come from the library', async () => {
  const phone = await openCamera();
  await phone.camera.failToStart();
  await screen.findByText(/The camera did not start/);

  await tap('Pick a photo');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Moon Picnic');
});

test('the torch can be lit', async () => {
  const phone = await openCamera();

  await tap('Torch', 'switch');

  expect(phone.camera.isTorchOn()).toBe(true);
});
