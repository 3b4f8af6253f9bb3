import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { useColumnFit } from '../../results/pictures/fit.ts';
import { ViewablePicture } from '../../results/pictures/viewable-picture.tsx';
import { Curtain } from './curtain.tsx';

/** A version, with the picture that it was made from laid over it. The original has no `before`. */
export function BeforeAndAfter({ before, after }: { before: string | undefined; after: Photo }) {
  const size = useColumnFit(after);
  return (
    <View style={styles.frame}>
      <ViewablePicture path={after.path} {...size} />
      {before !== undefined && <Curtain path={before} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
