import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork } from './render-app';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPendingWork();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

/** Returns the texts that match `pattern`, in the order of the element tree. */
export function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
