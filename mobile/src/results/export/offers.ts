import type { Deck } from '@multitool/contract';
import { getLocales } from 'expo-localization';
import { articleMarkdown, paperFor, type Article } from '../../exports/article/article.ts';
import { deckHtml } from '../../exports/deck/deck-html.ts';
import { deckMarkdown } from '../../exports/deck/deck-markdown.ts';
import { SLIDE } from '../../exports/deck/design.ts';
import { titleOfDeck } from '../../exports/deck/layout.ts';
import type { ExportOffer } from './offer-export.ts';

// Each of these brings a large library, which most launches never need.
const loadArticleHtml = () => import('../../exports/article/article-html.ts');
const loadArticleDocx = () => import('../../exports/article/article-docx.ts');
const loadDeckPptx = () => import('../../exports/deck/deck-pptx.ts');

export function articleOffer(article: Article): ExportOffer {
  const paper = paperFor(getLocales()[0].regionCode);
  return {
    title: article.title,
    formats: [
      {
        extension: 'pdf',
        make: async () => ({
          ...paper,
          html: (await loadArticleHtml()).articleHtml(article, paper),
        }),
      },
      {
        extension: 'docx',
        make: async () => (await loadArticleDocx()).articleDocx(article, paper),
      },
      { extension: 'md', make: () => articleMarkdown(article) },
    ],
  };
}

export function deckOffer(deck: Deck): ExportOffer {
  return {
    title: titleOfDeck(deck),
    formats: [
      { extension: 'pdf', make: () => ({ ...SLIDE, margin: 0, html: deckHtml(deck) }) },
      { extension: 'pptx', make: async () => (await loadDeckPptx()).deckPptx(deck) },
      { extension: 'md', make: () => deckMarkdown(deck) },
    ],
  };
}
