/* Gives the preview a phone's width, font, status bar and switch colours. */
body {
  background: #2a2a33;
}

#root,
[aria-modal="true"] {
  max-width: 430px;
  margin: 0 auto;
}

body * {
  font-family: -apple-system, BlinkMacSystemFont, Roboto, "Segoe UI", sans-serif !important;
}

/* The element from which react-native-safe-area-context measures the insets. */
body > div[style*="safe-area-inset-top"] {
  padding-top: 24px !important;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}

input:focus {
  outline: none;
}
/* As in Yoga, a text shrinks only when its style says so, and is at most as wide as its parent. */
:where(div[dir], h1[dir]) {
  flex-shrink: 0;
  max-width: 100%;
}
