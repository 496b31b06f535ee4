import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layout-styles';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { getFrameGeometry, type FrameGeometry } from '@/utils/photos/frame-geometry';
import { BARCODE_TYPES } from '@/utils/scan/barcode-types';
import { CameraControls } from './camera-controls';
import { FramingGuide } from './framing-guide';
import { ZoomButtons } from './zoom-buttons';

export interface CapturedPhoto {
  uri: string;
  shutterAtMs: number;
  geometry: FrameGeometry;
}

export interface ViewfinderProps {
  hint: string;
  /** The framing guide's width divided by its height. */
  frameAspectRatio: number;
  onCapture: (photo: CapturedPhoto) => void;
  /** When given, the camera decodes barcodes and has no shutter. */
  onBarcode?: (payload: string) => void;
  onChoosePhoto: () => void;
  onCameraError: () => void;
  /** Shown above the shutter. */
  children?: ReactNode;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { hint, frameAspectRatio, onCapture, onBarcode, onChoosePhoto, onCameraError, children } = props;
  const { clock } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [viewSize, setViewSize] = useState({ width: 1, height: 1 });
  const geometry = getFrameGeometry(viewSize, frameAspectRatio);

  async function takePhoto(): Promise<void> {
    const shutterAtMs = clock.getNowMs();
    setIsCapturing(true);
    try {
      // `exif` and `skipProcessing` stay unset: either leaves Android's pixels unrotated.
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (picture) onCapture({ uri: picture.uri, shutterAtMs, geometry });
    } catch {
      showToast('error', "Couldn't take the photo – try again");
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.preview} onLayout={(event) => setViewSize(event.nativeEvent.layout)}>
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          zoom={zoom}
          barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
          onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
          onCameraReady={() => setIsReady(true)}
          onMountError={onCameraError}
        />
        <FramingGuide size={geometry.frame} hint={hint} />
        <ZoomButtons zoom={zoom} onChange={setZoom} />
      </View>
      <CameraControls
        isShutterDisabled={!isReady || isCapturing}
        isTorchOn={isTorchOn}
        onShutter={onBarcode ? null : () => void takePhoto()}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onChoosePhoto={onChoosePhoto}
      >
        {children}
      </CameraControls>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
