import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useAppTheme } from '@/components/ui/theme';
import type { Photo } from '@/utils/photos/image-processor';

const ENLARGED_SCALE = 2;
/** Taps from the centre of the enlarged photo to its edge. */
const MAX_PAN_STEPS = 2;
const PAN_STEP_PERCENT = (50 * (ENLARGED_SCALE - 1)) / MAX_PAN_STEPS;
const CENTER = { x: 0, y: 0 };

const PAN_DIRECTIONS = [
  { label: 'Look left', icon: 'arrow-left', x: 1, y: 0 },
  { label: 'Look up', icon: 'arrow-up', x: 0, y: 1 },
  { label: 'Look down', icon: 'arrow-down', x: 0, y: -1 },
  { label: 'Look right', icon: 'arrow-right', x: -1, y: 0 },
] as const;

interface PhotoViewerProps {
  photo: Photo;
  label: string;
  isInitiallyEnlarged?: boolean;
  /** Shown directly below the photo, above its buttons. */
  children?: ReactNode;
}

/** A photo to check figures against. It enlarges and pans with buttons, since gloves cannot pinch. */
export function PhotoViewer({ photo, label, isInitiallyEnlarged = false, children }: PhotoViewerProps): ReactElement {
  const { cardOutline } = useAppTheme();
  // Null at normal size.
  const [panSteps, setPanSteps] = useState(isInitiallyEnlarged ? CENTER : null);
  const enlargedStyle = panSteps && {
    left: `${(panSteps.x - MAX_PAN_STEPS) * PAN_STEP_PERCENT}%` as const,
    top: `${(panSteps.y - MAX_PAN_STEPS) * PAN_STEP_PERCENT}%` as const,
    width: `${100 * ENLARGED_SCALE}%` as const,
    height: `${100 * ENLARGED_SCALE}%` as const,
  };

  return (
    <View style={layoutStyles.column}>
      <View style={[styles.viewport, cardOutline, { aspectRatio: Math.max(1, photo.width / photo.height) }]}>
        <Image
          alt={label}
          aria-label={label}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={[styles.photo, enlargedStyle]}
        />
      </View>
      {children}
      <Button
        icon={panSteps ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={panSteps ? 'Show whole photo' : 'Enlarge photo'}
        onPress={() => setPanSteps(panSteps ? null : CENTER)}
      />
      {panSteps && (
        <View style={layoutStyles.row}>
          {PAN_DIRECTIONS.map(({ x, y, ...button }) => {
            const nextSteps = { x: panSteps.x + x, y: panSteps.y + y };
            return (
              <IconButton
                key={button.label}
                {...button}
                isRepeatable
                isDisabled={Math.max(Math.abs(nextSteps.x), Math.abs(nextSteps.y)) > MAX_PAN_STEPS}
                style={layoutStyles.fill}
                onPress={() => setPanSteps(nextSteps)}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', backgroundColor: 'black' },
  photo: { position: 'absolute', width: '100%', height: '100%' },
});
