.row:hover,
.row:has(:checked) {
  background: var(--color-highlight);
}

.checkboxTarget {
  display: grid;
  place-items: center;
  min-height: var(--touch-target-size);
  cursor: pointer;
}

.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;

  &:hover {
    color: var(--color-primary);
  }
}
