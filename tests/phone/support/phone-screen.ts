import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Text that lies outside a Text is fine in a browser, and an error on a phone. */
function strayText(node, isInText = false): string[] {
  if (typeof node === 'string') return isInText || node === '' ? [] : [node];
  return node.children.flatMap((child) => strayText(child, isInText || node.type === 'Text'));
}

/** Waits for text on the page in front; the pages behind it are hidden from this query. */
export async function see(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text, { exact: false });
  expect(strayText(screen.UNSAFE_root)).toEqual([]);
}

export const press = async (label: string | RegExp) =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const pressAndroidBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
