.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-md);
  border: var(--border-width) solid color-mix(in srgb, currentColor 40%, var(--color-surface));
  border-radius: var(--mantine-radius-md);
  background: color-mix(in srgb, currentColor 8%, var(--color-surface));
}

.text {
  flex: 1 1 11rem;
  min-width: 0;
  color: var(--color-text);
}
