import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

export const letterText =
  'Dear friend, the first snow fell today and the whole street has gone quiet. 🌨️';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function writeAndSend() {
  await fillField('Your letter', letterText);
  await pressButton('Send');
  await findHeading('Sealed and sent');
  await pressButton('Done');
}

/** Calls the listeners that are still subscribed through one of React Native's mocked modules. */
function emitEvent({ addEventListener: { mock } }, eventName, event) {
  return act(async () => {
    for (const [index, [name, listener]] of [...mock.calls.entries()]) {
      const isRemoved = mock.results[index].value.remove.mock.calls.length > 0;
      if (name === eventName && !isRemoved) listener(event);
    }
  });
}

export function changeAppState(state) {
  return emitEvent(AppState, 'change', state);
}

/** Opens a link while the app is running. */
export function openLink(url) {
  return emitEvent(Linking, 'url', { url });
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
