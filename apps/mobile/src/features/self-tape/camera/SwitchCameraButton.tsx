import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { useSelfTapeSettings } from '../self-tape-settings';

export function SwitchCameraButton(): ReactElement {
  const [{ cameraPosition }, updateSettings] = useSelfTapeSettings();
  const isFront = cameraPosition === 'front';

  return (
    <IconButton
      label={isFront ? 'Use rear camera' : 'Use front camera'}
      icon={SwitchCamera}
      onPress={() => updateSettings({ cameraPosition: isFront ? 'back' : 'front' })}
    />
  );
}
