body {
  background: #0f1215;
}

/* A phone draws no focus ring inside an input; the box around it shows the focus. */
input,
textarea {
  outline: none;
}
