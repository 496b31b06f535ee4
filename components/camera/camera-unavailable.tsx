import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { MessageState } from '@/components/ui/message-state';
import { useServices } from '@/hooks/use-services';

interface CameraUnavailableProps {
  /** False when the permission is granted and the camera did not start. */
  isDenied: boolean;
  purpose: string;
  onRequestAgain: (() => void) | null;
  onChoosePhoto: () => void;
  children: ReactNode;
}

export function CameraUnavailable(props: CameraUnavailableProps): ReactElement {
  const { isDenied, purpose, onRequestAgain, onChoosePhoto, children } = props;
  const { openAppSettings } = useServices();

  return (
    <ScrollView contentContainerStyle={layoutStyles.page}>
      <MessageState
        icon="camera-off-outline"
        title={isDenied ? 'Camera access is off' : 'No camera available'}
        detail={
          isDenied
            ? `Flueprint needs the camera to ${purpose}. Allow it in your phone's settings, or carry on without it.`
            : "The camera didn't start. Close any other app that is using it, or carry on without it."
        }
      >
        {isDenied && (
          <Button variant="primary" icon="cog-outline" label="Open settings" onPress={() => void openAppSettings()} />
        )}
        {isDenied && onRequestAgain && <Button icon="camera-outline" label="Allow camera" onPress={onRequestAgain} />}
        <Button icon="image-outline" label="Choose a photo" onPress={onChoosePhoto} />
        {children}
      </MessageState>
    </ScrollView>
  );
}
