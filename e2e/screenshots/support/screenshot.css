[aria-label='Dev menu'] {
  opacity: 0;
}

/* A toast would cover content, and disappear between two variants. */
div:has(> [role='alert']) {
  opacity: 0;
}

/* The camera cutout and the home bar, to show content that lies under them. */
body::before,
body::after {
  content: '';
  position: fixed;
  z-index: 1;
  left: calc(50% - 60px);
  width: 120px;
  border-radius: 16px;
  pointer-events: none;
}

body::before {
  top: 10px;
  height: 30px;
  background: #000;
}

body::after {
  bottom: 8px;
  height: 5px;
  background: #94a3b8;
}
