/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* The closest to a phone's system font, where it is installed. */
:is(div, span, p, li, a, h1, h2, h3, td, th, input, textarea):not(.katex *, pre *) {
  font-family:
    -apple-system, Inter, Roboto, 'Noto Sans Arabic UI', system-ui, sans-serif !important;
}

/* A native header keeps a long title clear of its buttons, and its buttons clear of the edge. */
div:has(> h1[aria-level='1']:only-child):has(+ div > *) {
  max-width: calc(100vw - 190px) !important;
  margin-inline: 0 !important;
}
div:has(> h1[aria-level='1']:only-child) + div > * {
  margin-inline-end: 12px;
}

/* A phone draws a citation mark as a pill, and has a font that stretches roots and brackets. */
a[href^='citation:'] {
  border-radius: 8px;
  padding-inline: 2px;
}
math {
  font-family: 'STIX Two Math', 'Cambria Math', 'DejaVu Math TeX Gyre', math;
}

/* An iPhone lays every table out left to right, and the app orders the columns to suit. */
table {
  direction: ltr;
}
th,
td {
  unicode-bidi: plaintext;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without one, a long list would draw all its rows. */
div[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
