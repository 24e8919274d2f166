import { render } from '@testing-library/react-native';
import { createVideoPlayer } from './video-player';

function renderVideoView() {
  const Video = jest.fn(() => null);
  const { VideoView } = createVideoPlayer(Video);
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<VideoView uri="file:///Take_1.mov" shouldAutoplay={false} {...callbacks} />);
  return { ...callbacks, nativeProps: Video.mock.lastCall[0] };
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

test('reports the duration of a loaded file', () => {
  const { nativeProps, onLoad } = renderVideoView();

  nativeProps.onLoad({ duration: 12.5 });

  expect(onLoad.mock.calls).toEqual([[12.5]]);
});

test('reports a file with no duration as an error', () => {
  const { nativeProps, onError } = renderVideoView();

  nativeProps.onLoad({ duration: 0 });

  expect(onError).toHaveBeenCalledTimes(1);
});
