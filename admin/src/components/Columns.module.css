.columns {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xl);

  > * {
    flex: 2 1 22rem;
    min-width: 0;
  }

  > :first-child {
    flex: 3 1 36rem;
  }
}
