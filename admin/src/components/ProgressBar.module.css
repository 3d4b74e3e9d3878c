.bar {
  display: flex;
  gap: 3px;
  padding: 3px;
  border: var(--border);
  border-radius: var(--mantine-radius-md);

  > span {
    flex: 1;
    height: var(--mantine-spacing-md);
    background: var(--color-border);
  }

  > [data-filled='true'] {
    background: var(--color-primary);
  }

  @media (prefers-reduced-motion: no-preference) {
    &:not([aria-valuenow]) > span {
      animation: pulse 1.5s infinite;
    }
  }
}

@keyframes pulse {
  15% {
    background: var(--color-primary);
  }

  40% {
    background: var(--color-border);
  }
}
