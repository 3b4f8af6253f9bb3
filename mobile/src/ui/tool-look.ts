import type { Tool } from '@multitool/contract';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Telescope from 'lucide-react-native/icons/telescope';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { Hue } from './icon-tile.tsx';
import type { Glyph } from './icon.tsx';

export const TOOL_LOOK: Record<Tool, { icon: Glyph; hue: Hue }> = {
  chat: { icon: MessageCircle, hue: 'accent' },
  solve: { icon: ScanLine, hue: 'accent' },
  study: { icon: GraduationCap, hue: 'accent' },
  research: { icon: Telescope, hue: 'accent' },
  image: { icon: Image, hue: 'create' },
  edit: { icon: WandSparkles, hue: 'create' },
  animate: { icon: Clapperboard, hue: 'create' },
  music: { icon: Music, hue: 'create' },
  slides: { icon: Presentation, hue: 'write' },
  document: { icon: FileText, hue: 'write' },
  voice: { icon: AudioLines, hue: 'speak' },
  interpret: { icon: Languages, hue: 'speak' },
  transcribe: { icon: Captions, hue: 'speak' },
  tts: { icon: Volume2, hue: 'speak' },
};
