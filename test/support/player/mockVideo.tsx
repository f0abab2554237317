// Use as `jest.mock('react-native-video', () => require('…/mockVideo'))`.
import {useEffect, useImperativeHandle, useState} from 'react';
import {Platform} from 'react-native';
import {createFakePlayer} from './fakePlayer';

const STEP_MS = 500;

/** Each has the latest `props` of its `Video`. */
export const mountedPlayers = [];

/** Plays on Jest's timers. */
export function Video({ref, ...props}) {
  const [player] = useState(() =>
    createFakePlayer({
      platform: Platform.OS,
      durationSec: 2700,
      cropEndSec: props.source.cropEnd && props.source.cropEnd / 1000,
      getHandlers: () => player.props,
    }),
  );
  player.props = props;
  useImperativeHandle(ref, () => player, [player]);
  useEffect(() => {
    mountedPlayers.push(player);
    player.flushEvents();
    const timer = setInterval(() => {
      player.advance(STEP_MS / 1000);
      player.reportProgress();
      player.flushEvents();
    }, STEP_MS);
    return () => {
      clearInterval(timer);
      mountedPlayers.splice(mountedPlayers.indexOf(player), 1);
    };
  }, [player]);
  return null;
}
