import Disc3 from 'lucide-react-native/icons/disc-3';
import { StyleSheet } from 'react-native';
import type { MadeFile } from '../../results/pictures/made-file.ts';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { SavedMediaScreen } from '../../results/pictures/saved-media-screen.tsx';
import { AudioPlayer } from '../../results/speech/audio-player.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ContentText } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';

export function MusicResult({ made }: { made: MadeFile<'music'> }) {
  const { colors } = useTheme();
  const { prompt, seconds } = made.input;
  return (
    <>
      <Card style={[styles.cover, { backgroundColor: colors.createSoft }]}>
        <Icon glyph={Disc3} color="create" size={72} />
        <ContentText variant="heading" centered numberOfLines={2}>
          {prompt}
        </ContentText>
      </Card>
      <AudioPlayer path={made.path} title={prompt} seconds={seconds} />
      <MediaActions made={made} />
    </>
  );
}

export function SavedMusicScreen() {
  return <SavedMediaScreen Result={MusicResult} />;
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', padding: space.xl } });
