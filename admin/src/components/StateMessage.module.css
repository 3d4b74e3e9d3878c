.message {
  align-items: center;
  max-width: 32rem;
  margin-inline: auto;
  padding: 3rem var(--mantine-spacing-lg);
  text-align: center;
  text-wrap: balance;
}

.icon {
  display: flex;
  margin-bottom: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-xl);
  color: var(--color-primary);

  svg {
    filter: drop-shadow(var(--glyph-shadow));
  }
}
