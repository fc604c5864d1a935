@import './fonts.css';

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither permanent scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* safe-area-context reads the insets from this element: a status bar and a home indicator. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* Inactive screens keep their size, as on a phone. A FlashList of height 0 mounts every row. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab stays mounted behind the active one. */
div[style*='z-index: -1'] > div[aria-hidden='true'] {
  visibility: hidden;
}

/* On a phone, `aria-hidden` also stops focus from reaching the app under the lock screen. */
#lockable-content[aria-hidden='true'] {
  visibility: hidden;
}
