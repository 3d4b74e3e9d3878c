.layout {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;

  @media (width >= 64em) {
    grid-template: 1fr / 14.5rem minmax(0, 1fr);
  }
}

.content {
  width: 100%;
  max-width: 82rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-xl)
    clamp(var(--mantine-spacing-lg), 2.5vw, var(--mantine-spacing-xxl));
}

.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-app);
  padding: var(--mantine-spacing-md);
  background: var(--color-primary);
  color: var(--color-on-primary);

  &:not(:focus) {
    translate: 0 -200%;
  }
}
