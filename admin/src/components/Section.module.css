.header,
.title {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
}

.header {
  margin-bottom: var(--mantine-spacing-sm);
}

.title {
  flex: 1;
  margin: 0;
  color: var(--color-primary);
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0.1em;
  text-transform: uppercase;

  &::after {
    content: '';
    flex: 1;
    border-top: var(--dotted-rule);
  }
}
