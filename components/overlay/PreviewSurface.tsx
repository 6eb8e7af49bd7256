import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point, Size } from '@/types/geometry';

interface Props {
  onResize: (preview: Size) => void;
  onTap: (point: Point) => void;
  children: ReactNode;
}

/** Covers the preview, to be drawn on and tapped. The panel has its words and its buttons too. */
export function PreviewSurface({ onResize, onTap, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      testID="preview-surface"
      style={styles.surface}
      onLayout={({ nativeEvent: { layout } }) =>
        onResize({ width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      {children}
    </View>
  );
}

// A touch is located in whichever view it lands on, so none may land on the drawing.
const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
