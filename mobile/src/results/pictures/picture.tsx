import { Image, type ImageProps } from 'expo-image';
import { useStorage } from '../../storage/storage.ts';
import { useTheme } from '../../ui/theme.ts';

export type PictureProps = Pick<ImageProps, 'style' | 'onLoad' | 'allowDownscaling'> & {
  path: string;
};

/** One of the app's own files. It stays out of the disk cache, where a copy would outlive it. */
export function Picture({ path, style, ...props }: PictureProps) {
  const { files } = useStorage();
  const { colors } = useTheme();
  // A transparent picture is shown on white, as the model will see it.
  const backgroundColor = path.endsWith('.png') ? 'white' : colors.line;
  return (
    <Image
      source={{ uri: files.uri(path) }}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityIgnoresInvertColors
      {...props}
      style={[{ backgroundColor }, style]}
    />
  );
}
