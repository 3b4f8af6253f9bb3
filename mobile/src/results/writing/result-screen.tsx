import { useTranslation } from 'react-i18next';
import type { Item } from '../../storage/items.ts';
import { Screen, type ScreenProps } from '../../ui/screen.tsx';
import { ItemScreen } from '../item-screen.tsx';
import { ToolScreen } from '../tool-screen.tsx';
import type { WritingTool } from './use-current-job.ts';

interface ResultScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  tool: WritingTool;
  item: Item | undefined;
  /** False when the result was opened from History. */
  inTool: boolean;
}

/** The frame of a result, which is the same in its tool and in History but for the header. */
export function ResultScreen({ tool, item, inTool, ...content }: ResultScreenProps) {
  const { t } = useTranslation();
  const title = t(`tools.${tool}`);
  if (inTool) return <ToolScreen title={title} {...content} />;
  return item ? <ItemScreen item={item} {...content} /> : <Screen title={title} />;
}
