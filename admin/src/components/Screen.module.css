.title {
  margin: 0;
  color: var(--color-primary);
  font: 400 var(--font-size-display) / var(--touch-target-size) var(--font-family-display);
  letter-spacing: 0.02em;
  text-shadow: var(--glyph-shadow);
  text-transform: uppercase;
}
