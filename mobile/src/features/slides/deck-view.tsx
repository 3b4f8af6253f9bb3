import type { Deck, Slide } from '@multitool/contract';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { saveDeck, wordsOfDeck } from '../../jobs/tools/writing.ts';
import { ActionBar, CopyButton } from '../../results/action-bar.tsx';
import { offerExport } from '../../results/export/offer-export.ts';
import { deckOffer } from '../../results/export/offers.ts';
import { useSavedItem } from '../../results/item-screen.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { EditAndExport } from '../../results/writing/edit-and-export.tsx';
import { FactsLine } from '../../results/writing/facts-line.tsx';
import { ResultScreen } from '../../results/writing/result-screen.tsx';
import { useEditing } from '../../results/writing/use-editing.ts';
import { Card } from '../../ui/card.tsx';
import { EdgeSwipeOnly } from '../../ui/edge-swipe-only.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { ContentText } from '../../ui/text.tsx';
import { DeckPreview } from './deck-preview.tsx';
import { SlideEditor } from './slide-editor.tsx';
import { SlideList } from './slide-list.tsx';

export function DeckView({ id, onStartNew }: { id: string; onStartNew?: () => void }) {
  const { t } = useTranslation();
  const { item, job } = useSavedItem<'slides', Deck>(id) ?? {};
  const { content: deck, editing, change, toggle } = useEditing(item, saveDeck);
  const [shown, setShown] = useState(0);
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const slide = deck?.slides[shown];
  const frame = { tool: 'slides', item, inTool: onStartNew !== undefined } as const;
  if (!slide || !job?.result) return <ResultScreen {...frame} />;

  function edit(slides: Slide[], index: number) {
    change({ slides: slides.map((each, order) => ({ ...each, order })) });
    setShown(index);
  }

  function jumpTo(index: number) {
    setShown(index);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ResultScreen
      {...frame}
      footer={
        <EditAndExport
          editing={editing}
          onToggle={toggle}
          onExport={() => offerExport(deckOffer(deck))}
        />
      }
    >
      <EdgeSwipeOnly />
      <ScrollColumn ref={page} keyboardDismissMode="interactive">
        <FactsLine
          facts={[
            t(`slides.tones.${job.input.tone}`),
            t('slides.count', { count: deck.slides.length }),
            t('common.credits', { count: job.result.costCredits }),
          ]}
          onStartNew={editing ? undefined : onStartNew}
        />
        <DeckPreview deck={deck} slide={slide} onShow={setShown} />
        {editing ? (
          <SlideEditor slides={deck.slides} slide={slide} onChange={edit} />
        ) : (
          <>
            {slide.notes.trim() !== '' && (
              <Section title={t('slides.speakerNotes')}>
                <Card>
                  <ContentText selectable>{slide.notes}</ContentText>
                </Card>
              </Section>
            )}
            <ActionBar>
              <CopyButton text={wordsOfDeck(deck)} />
              <ReportButton job={job} />
            </ActionBar>
            <SlideList slides={deck.slides} shown={shown} onShow={jumpTo} />
          </>
        )}
      </ScrollColumn>
    </ResultScreen>
  );
}
