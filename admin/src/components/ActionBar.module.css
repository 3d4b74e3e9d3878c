.bar {
  position: sticky;
  z-index: var(--mantine-z-index-app);
  bottom: var(--mantine-spacing-md);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-color: var(--color-primary);
}
