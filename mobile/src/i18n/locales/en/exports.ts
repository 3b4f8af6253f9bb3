export default {
  export: {
    title: 'Export',
    untitled: 'Untitled',
    preparing: 'Preparing the file…',
    formats: {
      pdf: { name: 'PDF', use: 'To print or hand in' },
      docx: { name: 'Word', use: 'To edit in Word, Pages or Google Docs' },
      pptx: { name: 'PowerPoint', use: 'To edit and present, with speaker notes' },
      md: { name: 'Markdown', use: 'For notes apps and text editors' },
      txt: { name: 'Text', use: 'Opens anywhere' },
      srt: { name: 'Subtitles (SRT)', use: 'For video players and editors' },
    },
    failed: {
      title: "The file couldn't be made",
      detail: 'Nothing is lost. Try again, or choose another format.',
    },
    noSpace: {
      title: 'Your phone is out of space',
      detail: 'Free up some storage, then try again.',
    },
  },
  markdown: {
    copy: 'Copy',
    bullet: 'Bullet point',
    item: 'Item {{number}}',
    quote: 'Quotation',
    row: 'Row {{number}}: {{cells}}',
    formula: 'Formula: {{formula}}',
    wrap: 'Wrap long lines',
    unwrap: 'Stop wrapping long lines',
    headings: 'Headings',
    links: 'Links',
  },
} as const;
