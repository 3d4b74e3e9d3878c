.marker {
  border-radius: var(--mantine-radius-sm);
  box-shadow:
    0 0 0 var(--border-width) var(--color-surface),
    var(--shadow-offset) 0 var(--border-width) var(--color-emphasis-shadow);
}
