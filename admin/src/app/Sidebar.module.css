.sidebar {
  border-bottom: var(--border);
  background: var(--color-surface);
}

.stickyArea {
  display: flex;
  flex-direction: column;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg) 0;
}

.links {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  overflow: auto;
}

.link {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  min-height: var(--touch-target-size);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  outline-offset: 3px;
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    background: var(--color-highlight);
    color: var(--color-primary);
  }

  &[aria-current] {
    background: var(--color-primary);
    box-shadow: var(--emphasis-shadow);
    color: var(--color-on-primary);
  }
}

.count {
  position: absolute;
  right: var(--mantine-spacing-md);
}

@media (width >= 64em) {
  .sidebar {
    border-right: var(--border);
    border-bottom: 0;
  }

  .stickyArea {
    position: sticky;
    top: 0;
    height: 100dvh;
  }

  .brand {
    flex-direction: column;
    align-items: stretch;
    margin: var(--mantine-spacing-xs) var(--mantine-spacing-lg);
    padding: var(--mantine-spacing-xl) var(--mantine-spacing-xs) var(--mantine-spacing-lg);
    border-bottom: var(--dotted-rule);
  }

  .links {
    flex-flow: column nowrap;
  }

  .link {
    flex: none;
    flex-direction: row;
    gap: var(--mantine-spacing-md);
    font-size: var(--mantine-font-size-md);

    &:last-child {
      margin-top: auto;
    }
  }
}
