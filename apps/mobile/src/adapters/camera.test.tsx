import { render, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeClock } from '../../dev/fake-clock';
import { createCamera } from './camera';

function createScriptedCamera(platformName, orientation = 'up') {
  const cameraModule = {
    Camera: jest.fn(() => null),
    CommonDynamicRanges: { ANY_SDR: {} },
    CommonResolutions: { FHD_16_9: { width: 1080, height: 1920 }, HD_16_9: { width: 720, height: 1280 } },
    useOrientation: () => orientation,
    useVideoOutput: (options) => useState({ options })[0],
  };
  return { cameraModule, camera: createCamera(cameraModule, { OS: platformName, Version: 26 }, createFakeClock()) };
}

describe.each(['ios', 'android'])('%s', (platformName) => {
  function renderCameraView() {
    const { camera, cameraModule } = createScriptedCamera(platformName);
    const props = { position: 'front', resolution: '1080p', onRecorderChange: jest.fn(), onError: jest.fn() };
    render(<camera.CameraView {...props} />);
    return {
      cameraModule,
      getNativeProps: () => cameraModule.Camera.mock.lastCall[0],
      getRecorder: () => props.onRecorderChange.mock.lastCall?.[0],
      updateProps: (changes) => screen.rerender(<camera.CameraView {...props} {...changes} />),
    };
  }

  test('records audio and does not mirror', () => {
    const { getNativeProps } = renderCameraView();

    expect(getNativeProps()).toMatchObject({
      mirrorMode: 'off',
      outputs: [{ options: { enableAudio: true, fileType: 'mov' } }],
    });
  });

  test("passes the library's constant object as the target resolution", () => {
    const { cameraModule, getNativeProps, updateProps } = renderCameraView();

    updateProps({ resolution: '720p' });

    expect(getNativeProps().outputs[0].options.targetResolution).toBe(cameraModule.CommonResolutions.HD_16_9);
  });

  test('provides no recorder before the session starts', () => {
    expect(renderCameraView().getRecorder()).toBeUndefined();
  });

  test.each(['onStarted', 'onInterruptionEnded'])('provides a recorder after %s', (callbackName) => {
    const { getNativeProps, getRecorder } = renderCameraView();

    getNativeProps()[callbackName]();

    expect(getRecorder()).toHaveProperty('startRecording');
  });

  test.each(['onStopped', 'onInterruptionStarted'])('withdraws the recorder after %s', (callbackName) => {
    const { getNativeProps, getRecorder } = renderCameraView();
    getNativeProps().onStarted();

    getNativeProps()[callbackName]();

    expect(getRecorder()).toBeNull();
  });

  test('provides no recorder when the session starts during an interruption', () => {
    const { getNativeProps, getRecorder } = renderCameraView();
    getNativeProps().onInterruptionStarted('audio-device-in-use-by-another-client');

    getNativeProps().onStarted();

    expect(getRecorder()).toBeNull();
  });

  test('withdraws the recorder while it switches cameras', () => {
    const { getNativeProps, getRecorder, updateProps } = renderCameraView();
    getNativeProps().onStarted();

    updateProps({ position: 'back' });

    expect(getRecorder()).toBeNull();
  });

  test("does not render the library's view again for equal props", () => {
    const { cameraModule, updateProps } = renderCameraView();

    updateProps({});

    expect(cameraModule.Camera).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['ios', 'mov'],
  ['android', 'mp4'],
])('%s records to a .%s file', (platformName, expectedExtension) => {
  expect(createScriptedCamera(platformName).camera.fileExtension).toBe(expectedExtension);
});

test.each([
  ['ios', 'up', 'top'],
  ['ios', 'left', 'left'],
  ['ios', 'right', 'right'],
  ['android', 'right', 'left'],
  ['android', 'left', 'right'],
])('on %s, orientation %s has the lens at the %s edge', (platformName, orientation, expectedEdge) => {
  const { result } = renderHook(createScriptedCamera(platformName, orientation).camera.useLensEdge);

  expect(result.current).toBe(expectedEdge);
});
