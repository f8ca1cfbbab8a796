/* A phone's text input has no focus ring and no intrinsic width. */
input,
textarea {
  min-width: 0;
  outline: none;
}
