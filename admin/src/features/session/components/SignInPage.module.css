.page {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-lg);
  background:
    radial-gradient(closest-side, var(--color-background) 55%, transparent),
    radial-gradient(var(--color-border) 1.5px, transparent 2px) center / 1.5rem 1.5rem;
}
