/**
 * The native side of react-native-video, with the event sequences in its Android and iOS
 * sources. Events are queued, as they are on a phone, until `flushEvents` delivers them.
 */
export function createFakePlayer({
  platform,
  durationSec,
  cropEndSec = Infinity,
  getHandlers,
}) {
  const isAndroid = platform === 'android';
  const endSec = Math.min(durationSec, cropEndSec);
  const queue = [];
  // The library's own flag, which the lock screen's buttons bypass.
  let isPausedByApp = true;
  let isBuffering = false;

  const emit = (name, payload?) => queue.push([name, payload]);
  const emitState = (isPlaying, isSeeking = false) =>
    emit('onPlaybackStateChanged', {isPlaying, isSeeking});

  function setPlaying(isPlaying) {
    if (isPlaying === player.isPlaying) {
      return;
    }
    player.isPlaying = isPlaying;
    if (isAndroid && isBuffering) {
      return;
    }
    emitState(isPlaying);
    emit('onPlaybackRateChange', {playbackRate: isPlaying ? 1 : 0});
    if (isAndroid) {
      emit('onReadyForDisplay');
    }
  }

  const player = {
    isPlaying: false,
    positionSec: 0,
    volume: 1,
    /** The media time that has really played. */
    playedSec: 0,

    pause() {
      isPausedByApp = true;
      setPlaying(false);
    },
    resume() {
      isPausedByApp = false;
      setPlaying(true);
    },
    setVolume(volume) {
      player.volume = volume;
      player.applyModifiers();
    },
    seek(targetSec) {
      player.positionSec = Math.min(Math.max(targetSec, 0), endSec);
      if (player.isPlaying && !isBuffering) {
        emitState(false, true);
        emitState(true, isAndroid);
      }
    },
    getCurrentPosition: async () => player.positionSec,

    emit,
    /** A lock-screen button, or iOS pausing for a call. */
    setPlayingExternally: setPlaying,
    /** iOS does this on `setVolume` and on returning to the foreground. */
    applyModifiers() {
      if (!isAndroid) {
        setPlaying(!isPausedByApp);
      }
    },
    setBuffering(value) {
      isBuffering = value;
      if (isAndroid && player.isPlaying) {
        emitState(!isBuffering);
      }
      if (isAndroid && !isBuffering) {
        emit('onReadyForDisplay');
      }
      emit('onBuffer', {isBuffering});
    },
    advance(seconds) {
      if (player.isPlaying && !isBuffering) {
        const stepSec = Math.min(seconds, endSec - player.positionSec);
        player.positionSec += stepSec;
        player.playedSec += stepSec;
      }
    },
    reportProgress() {
      const hasEnded = player.positionSec >= endSec;
      if (!isBuffering) {
        emit('onProgress', {
          currentTime:
            hasEnded && !isAndroid ? durationSec : player.positionSec,
        });
      }
      if (hasEnded) {
        emit('onEnd');
      }
    },
    flushEvents() {
      while (queue.length > 0) {
        const [name, payload] = queue.shift();
        getHandlers()[name]?.(payload);
      }
    },
  };
  emit('onLoad', {duration: isAndroid ? endSec : durationSec});
  return player;
}
