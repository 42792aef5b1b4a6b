import { screen } from '@testing-library/react-native';
import { launchAppAs } from './support/launch-app';
import { pressButton } from './support/steps';

const { server } = backend;

test('after consent, a topic in the bottom sheet is inserted into the draft', async () => {
  const writer = await backend.createMember(server);
  const recipient = await backend.createMember(server, { bio: 'I keep bees on the roof.' });
  await backend.grantPremium(server, writer);
  await launchAppAs(writer, `/write/${recipient.id}`);

  await pressButton('Ideas');
  await pressButton('Accept');
  await pressButton(/“I keep bees on the roof”/);

  expect(await screen.findByDisplayValue(/“I keep bees on the roof”/)).toBeOnTheScreen();
});
