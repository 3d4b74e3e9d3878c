.results {
  height: 12rem;
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--touch-target-size), 1fr));
  gap: var(--mantine-spacing-xs);
}

.option {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border-radius: var(--mantine-radius-md);

  input {
    position: absolute;
    inset: 0;
    margin: 0;
    appearance: none;
    cursor: pointer;
  }

  &:hover {
    background: var(--color-highlight);
  }

  &:has(:checked) {
    background: var(--color-primary);
    box-shadow: var(--emphasis-shadow);
    color: var(--color-on-primary);
  }
}
