.option {
  display: flex;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-md);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  cursor: pointer;
  overflow-wrap: anywhere;
  white-space: pre-line;

  &:has(:checked) {
    border-color: var(--color-primary);
    box-shadow: var(--emphasis-shadow);
  }
}
