import {act, screen} from '@testing-library/react-native';
import Video from 'react-native-video';
import {pressControl} from '../../support/app/renderApp';
import {beginBreak, renderPicker} from '../../support/breathing/renderBreak';

const mockCommands = [];

jest.mock('react-native-video', () => {
  const {useImperativeHandle} = require('react');
  const {basename} = require('node:path');
  return function FakeVideo({ref, source}) {
    const toneName = basename(source.uri.testUri, '.m4a');
    useImperativeHandle(ref, () => ({
      resume: () => mockCommands.push(`play ${toneName}`),
      pause: () => mockCommands.push(`pause ${toneName}`),
      seek: seconds => mockCommands.push(`seek ${toneName} to ${seconds}`),
    }));
    return null;
  };
});

beforeEach(() => {
  mockCommands.length = 0;
});

const listPlayerProps = () =>
  screen.UNSAFE_queryAllByType(Video).map(player => player.props);

async function beginWithTones(breathingSec = 0) {
  await renderPicker();
  await pressControl(/^Box/, 'radio');
  await pressControl(/^Make it comfortable/);
  await pressControl('Sound', 'switch');
  await pressControl('Dismiss');
  await beginBreak(breathingSec);
}

test('no player is created by default', async () => {
  await renderPicker();
  await beginBreak();
  expect(listPlayerProps()).toEqual([]);
});

test('each phase plays its own tone', async () => {
  await beginWithTones(15);
  expect(mockCommands).toEqual([
    'play inhale',
    'play hold',
    'play exhale',
    'play hold',
  ]);
});

test('the last tone stays mounted under "Well done"', async () => {
  await beginWithTones(60);
  expect(mockCommands.at(-1)).toBe('play finish');
  expect(listPlayerProps()).toHaveLength(4);
});

test("every player mixes with other apps' audio", async () => {
  await beginWithTones();
  expect(listPlayerProps()).toMatchObject(
    Array(4).fill({disableFocus: true, mixWithOthers: 'mix'}),
  );
});

test('a tone that ends is paused before it is rewound', async () => {
  await beginWithTones();
  listPlayerProps()[0].onEnd();
  expect(mockCommands).toEqual([
    'play inhale',
    'pause inhale',
    'seek inhale to 0',
  ]);
});

test('disconnecting headphones pauses the break and its tones', async () => {
  await beginWithTones();
  await act(async () => listPlayerProps()[0].onAudioBecomingNoisy());
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(listPlayerProps()).toEqual([]);
});
