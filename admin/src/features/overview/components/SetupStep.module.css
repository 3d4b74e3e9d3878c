.header {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-lg);
  width: 100%;
  padding: var(--mantine-spacing-lg);

  &:disabled {
    color: var(--color-secondary);
    cursor: default;
  }

  &[aria-expanded='false']:enabled:hover {
    background: var(--color-highlight);
  }
}

.number {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target-size);
  height: var(--touch-target-size);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  font: var(--mantine-font-size-xl) / 1 var(--font-family-display);

  &[data-complete='true'] {
    border-color: currentColor;
    color: var(--color-success);
  }

  [aria-expanded='true'] > & {
    border-color: var(--color-primary);
    background: var(--color-primary);
    box-shadow: var(--emphasis-shadow);
    color: var(--color-on-primary);
  }
}

.content {
  max-width: 52rem;
  padding: 0 var(--mantine-spacing-lg) var(--mantine-spacing-xl);

  @media (width >= 40em) {
    margin-left: calc(var(--touch-target-size) + var(--mantine-spacing-lg));
  }
}
