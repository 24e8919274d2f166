import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { createVideoPlayer } from './video-player';

function renderVideoView() {
  const nativeCalls = [];
  const Video = jest.fn(function ScriptedVideo({ ref }) {
    useImperativeHandle(ref, () => ({
      seek: (timeSec) => nativeCalls.push(`seek ${timeSec}`),
      pause: () => nativeCalls.push('pause'),
      resume: () => nativeCalls.push('resume'),
    }));
    return null;
  });
  const { VideoView } = createVideoPlayer(Video);
  const onError = jest.fn();
  const handleRef = createRef();
  render(<VideoView ref={handleRef} uri="file:///Take_1.mov" shouldAutoplay={false} onError={onError} />);
  return { onError, nativeCalls, handle: handleRef.current, nativeProps: Video.mock.lastCall[0] };
}

test('shows the file paused, with controls', () => {
  expect(renderVideoView().nativeProps).toMatchObject({
    source: { uri: 'file:///Take_1.mov' },
    paused: true,
    controls: true,
  });
});

test("disables the library's audio session management", () => {
  expect(renderVideoView().nativeProps.disableAudioSessionManagement).toBe(true);
});

test('reports a file with no duration as an error', () => {
  const { nativeProps, onError } = renderVideoView();

  nativeProps.onLoad({ duration: 0 });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('showFrame pauses and seeks', () => {
  const { handle, nativeCalls } = renderVideoView();

  handle.showFrame(2.5);

  expect(nativeCalls).toEqual(['pause', 'seek 2.5']);
});

test.each([
  ['pauses once at its end', [1, 4, 4.1], ['seek 1', 'resume', 'pause']],
  ['ignores a position from before its seek', [30, 1], ['seek 1', 'resume']],
])('playRange %s', (_description, progressTimesSec, expectedCalls) => {
  const { handle, nativeProps, nativeCalls } = renderVideoView();

  handle.playRange(1, 4);
  for (const currentTime of progressTimesSec) nativeProps.onProgress({ currentTime });

  expect(nativeCalls).toEqual(expectedCalls);
});
