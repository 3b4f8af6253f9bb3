import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Size } from '../../device/redraw-photo.ts';
import { OVERLAY, STAGE_STYLE } from '../../results/pictures/overlay.tsx';
import { UNMIRRORED } from '../../ui/direction.ts';

/** A white outline, with everything around it in shade. */
export const FRAME_STYLE: ViewStyle = {
  borderWidth: 2,
  borderColor: OVERLAY.ink,
  boxShadow: '0 0 0 2000px rgba(0, 0, 0, 0.5)',
};

/** The dark area that the camera or the photo fills. Its children are told its size. */
export function Stage({ children }: { children: (size: Size) => ReactNode }) {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height: width });
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[STAGE_STYLE, UNMIRRORED]}
    >
      {children(size)}
    </View>
  );
}
