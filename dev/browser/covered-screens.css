/*
 * On a phone, a covered screen keeps its size. In a browser the navigator sets `display: none`, so
 * a virtualised list would measure its items as empty and lose its scroll offset.
 */
[style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
  display: flex !important;
  content-visibility: hidden;
}
