import { screen } from '@testing-library/react-native';
import { launchAppAs } from '../support/launch-app';

test('without an App Store, the Paywall says that Premium is bought on iPhone', async () => {
  await launchAppAs(await backend.createMember(backend.server), '/premium');

  expect(await screen.findByText(/on iPhone. It then applies everywhere/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});
