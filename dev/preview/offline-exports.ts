// The app loads these on first use. A phone has them on board, but a browser would fetch them from
// Metro, and could not export offline.
import '../../mobile/src/exports/article/article-docx.ts';
import '../../mobile/src/exports/article/article-html.ts';
import '../../mobile/src/exports/deck/deck-pptx.ts';
