@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  scrollbar-color: #8891a766 transparent;
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid #007aff;
  outline-offset: 1px;
}

/* When an invalid field takes focus, its label and error scroll into view with it. */
input,
textarea {
  scroll-margin: 56px;
}

/* A text field shows focus with the border of its frame. */
input:not([type='checkbox']):focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Tab and screen readers follow the `reading-order` of a list's cells. Only Chromium supports this. */
div:has(> [data-list-cell]) {
  reading-flow: source-order;
}
