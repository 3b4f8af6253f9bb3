import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../device/redraw-photo.ts';
import type { Action } from '../../ui/touchable.tsx';
import { fitWithin } from './fit.ts';
import { ViewablePicture } from './viewable-picture.tsx';

const IN_BUBBLE: Size = { width: 240, height: 200 };
const IN_COMPOSER: Size = { width: 200, height: 96 };

/** A question's photo. With `onRemove` it is one that has not been sent yet, and is smaller. */
export function PhotoThumbnail({ path, onRemove }: { path: string; onRemove?: Action }) {
  const [shape, setShape] = useState<Size>({ width: 1, height: 1 });
  return (
    <View style={styles.row}>
      <ViewablePicture
        path={path}
        {...fitWithin(shape, onRemove ? IN_COMPOSER : IN_BUBBLE)}
        onLoad={({ source }) => setShape(source)}
        onRemove={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
