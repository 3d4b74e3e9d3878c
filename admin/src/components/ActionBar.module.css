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

  /* The second shadow covers the content that scrolls through the gap below. */
  box-shadow:
    var(--card-shadow),
    0 var(--mantine-spacing-lg) 0 var(--mantine-spacing-xs) var(--color-background);
}
