.wordmark {
  display: flex;
  align-items: center;
  gap: 0.3em;
  color: var(--color-primary);
  filter: drop-shadow(var(--glyph-shadow));
  font-family: var(--font-family-display);
  font-size: 2rem;
  line-height: 1;
  text-transform: uppercase;

  &[data-large='true'] {
    flex-direction: column;
    filter: drop-shadow(var(--emphasis-shadow));
    font-size: 3.75rem;
  }
}

.logo {
  flex: none;
  width: 0.9em;
  aspect-ratio: 1;
  background: currentColor;
  mask: url('../../../design/logo.svg') center / contain;

  [data-large='true'] > & {
    width: 1.3em;
  }
}
