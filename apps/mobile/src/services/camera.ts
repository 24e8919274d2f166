import type { ComponentType } from 'react';

export interface CameraViewProps {
  position: 'front' | 'back';
}

export interface Camera {
  CameraView: ComponentType<CameraViewProps>;
}
