.dropzone {
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-lg);
  border: var(--border-width) dashed currentColor;
  background: var(--color-background);
  color: var(--color-primary);
  text-align: center;

  &:hover,
  &[data-accept] {
    border-style: solid;
    background: var(--color-highlight);
  }
}
