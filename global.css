@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own placeholder grey is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}

/* html2canvas finds a font's baseline with an inline image, which Tailwind makes a block. */
body > div > img {
  display: inline;
}

/*
 * The screens that React Navigation has covered. A list under display: none measures its rows as
 * 0 px and draws them all, and a tab that is merely behind another still takes keyboard focus.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'],
#root [style*='z-index: -1'][aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}

/* Left to choose, Chromium on Linux draws some Tamil words in a Grantha font, as empty boxes. */
body [dir='auto'],
body textarea {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, 'Noto Sans Tamil',
    sans-serif;
}
