import {LEAD_IN_MS} from '../../../src/domain/breathing/timeline';
import {createFakeServices} from '../app/fakeServices';
import {advanceApp, pressControl, renderSignedInApp} from '../app/renderApp';
import {jumpClock} from './jumpClock';

/** Renders the signed-in app, and opens the picker from Home. */
export async function renderPicker(services = createFakeServices()) {
  await renderSignedInApp(services);
  await pressControl(/^Breathing break/);
  return services;
}

/** Starts on the picker, and returns `breathingSec` after the lead-in. */
export async function beginBreak(breathingSec = 0) {
  await pressControl('Begin');
  await advanceApp(LEAD_IN_MS + breathingSec * 1000);
}

/** Like `beginBreak`, but renders only the last second. */
export async function beginAndSkipTo(breathingSec: number) {
  await pressControl('Begin');
  jumpClock(LEAD_IN_MS + (breathingSec - 1) * 1000);
  await advanceApp(1000);
}
