import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { LoadingState } from '@/components/ui/loading-state';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { CameraUnavailable } from './camera-unavailable';
import { Viewfinder, type ViewfinderProps } from './viewfinder';

interface CameraPanelProps extends Omit<ViewfinderProps, 'onCameraError'> {
  /** Completes "Flueprint needs the camera to …". */
  purpose: string;
  /** Buttons for going on without a camera. */
  alternatives: ReactNode;
}

/** The viewfinder, or the reason why there is none. */
export function CameraPanel({ purpose, alternatives, ...viewfinderProps }: CameraPanelProps): ReactElement | null {
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraError, setHasCameraError] = useState(false);

  if (cameraAccess.status === 'PENDING') return <LoadingState />;
  if (cameraAccess.status === 'DENIED' || hasCameraError) {
    return (
      <CameraUnavailable
        isDenied={cameraAccess.status === 'DENIED'}
        purpose={purpose}
        onRequestAgain={cameraAccess.requestAgain}
        onChoosePhoto={viewfinderProps.onChoosePhoto}
      >
        {alternatives}
      </CameraUnavailable>
    );
  }
  // Only one camera preview works at a time, and the stack keeps earlier screens mounted.
  if (!isFocused) return null;
  return <Viewfinder {...viewfinderProps} onCameraError={() => setHasCameraError(true)} />;
}
