import {act, screen} from '@testing-library/react-native';
import {buildListedSession} from '../../support/app/builders';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceApp,
  fillField,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import {buildClass, MINUTE_MS} from '../../support/records';

let services;

async function openHome(serverData = {}) {
  services = createFakeServices(serverData);
  await renderSignedInApp(services);
}

describe('Home', () => {
  test('the fallback recommendation claims no fit', async () => {
    await openHome({sessions: [buildListedSession({focusTags: ['sleep']})]});
    expect(screen.getByText('10 min · New')).toBeOnTheScreen();
  });

  test('a matching recommendation names the pain area', async () => {
    await openHome({sessions: [buildListedSession({focusTags: ['back']})]});
    expect(screen.getByText('10 min · for your back')).toBeOnTheScreen();
  });

  test('the next-class tile skips a cancelled class', async () => {
    await openHome({
      classes: [
        buildClass({title: 'Called off', status: 'cancelled'}),
        buildClass({title: 'Going ahead'}),
      ],
    });
    expect(
      screen.getByRole('button', {name: /Next live class/}),
    ).toHaveTextContent(/Going ahead/);
  });

  test('the hard-day tile selects its segment, whichever was open before', async () => {
    await openHome();
    await pressControl(/Hard day/);
    await pressControl('Yoga nidra', 'tab');
    await pressControl('Home', 'tab');
    await pressControl(/Hard day/);

    expect(
      screen.getByRole('tab', {name: 'Hard-day practices'}),
    ).toBeSelected();
  });
});

describe('Live', () => {
  test('with no classes, the empty state shows', async () => {
    await openHome();
    await pressControl('Live', 'tab');
    expect(screen.getByText('No classes scheduled yet.')).toBeOnTheScreen();
  });

  test('Join opens the stream in the in-app browser', async () => {
    const liveClass = buildClass({startsAt: new Date().toISOString()});
    await openHome({classes: [liveClass]});
    await pressControl('Live', 'tab');
    await pressControl('Join');

    expect(services.inAppBrowser.open).toHaveBeenCalledWith(
      liveClass.streamUrl,
    );
  });

  test('a class loses Join and moves to the past when it ends', async () => {
    await openHome({
      classes: [
        buildClass({startsAt: new Date().toISOString(), durationMin: 1}),
      ],
    });
    await pressControl('Live', 'tab');
    await advanceApp(MINUTE_MS + 1000);

    expect(screen.queryByRole('button', {name: 'Join'})).toBeNull();
    expect(screen.getByText('Past classes')).toBeOnTheScreen();
  });
});

describe('editing the answers', () => {
  beforeEach(async () => {
    await openHome();
    await pressControl('Profile');
    await pressControl(/Your answers/);
    await pressControl('Knees', 'checkbox');
  });

  test('Save stores them and returns to Profile', async () => {
    await pressControl('Save');
    await advanceApp(1000);

    expect(services.api.data.profile.answers.painAreas).toEqual([
      'back',
      'knees',
    ]);
    expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
  });

  test('a failed save keeps the selection', async () => {
    services.api.handlers['PATCH /api/profile'] = () => 503;
    await pressControl('Save');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Knees'})).toBeChecked();
  });

  test('leaving with changes asks first', async () => {
    await pressControl('Go back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

test('deleting the account needs the word DELETE', async () => {
  await openHome();
  await pressControl('Profile');
  await pressControl('Delete my account');
  await fillField('Type DELETE to confirm', 'DELET');

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});

test('a render error shows a way back to Home', async () => {
  await openHome();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const dateTimeFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(() => {
      throw new RangeError('Invalid time zone');
    });
  act(() => services.network.emit({isOnline: false, isMetered: false}));
  dateTimeFormat.mockRestore();
  logError.mockRestore();
  await pressControl('Back to the start');

  expect(
    screen.getByRole('button', {name: /Breathing break/}),
  ).toBeOnTheScreen();
});
