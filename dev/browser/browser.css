/* A phone draws neither a focus ring inside a field nor a scrollbar that takes up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A native header has side margins of its own. Only its title has an aria-level. */
div:has(> div > h1[aria-level]) {
  padding-inline: 7px;
}

/* A phone keeps the layout of a covered screen. Without one, a list loses its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
