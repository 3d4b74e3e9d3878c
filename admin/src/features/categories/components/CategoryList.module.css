.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-sm);
}

.category {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm);
  border: var(--border-width) solid transparent;
  border-radius: var(--mantine-radius-md);
  overflow-wrap: anywhere;

  &[data-top-level='true'],
  &:active {
    background: var(--color-highlight);
  }

  &:hover {
    border-color: var(--color-primary);
  }
}
