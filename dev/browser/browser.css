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
