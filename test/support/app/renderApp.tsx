import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {advanceTime, startSignedInStore} from './startStore';

/** Runs pending promises and due timers, and renders the result. */
export function advanceApp(delayMs = 0) {
  return act(() => advanceTime(delayMs));
}

/** Renders the whole app, on fake timers, from whatever `services.storage` holds. */
export async function renderApp(services) {
  render(<App services={services} />);
  await advanceApp();
  await advanceApp();
}

/** Renders Home, as on a start after an earlier sign-in with the uid "first". */
export async function renderSignedInApp(services) {
  const store = await startSignedInStore(services);
  await store.stop();
  await renderApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceApp();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}
