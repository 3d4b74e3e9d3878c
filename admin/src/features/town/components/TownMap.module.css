.map {
  /* Keeps Leaflet's z-indexes below dialogs and the action bar. */
  isolation: isolate;
  height: 20rem;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-land);
  font-family: inherit;

  :global(.leaflet-control.leaflet-bar) {
    border: var(--border);
    border-radius: var(--mantine-radius-md);
    box-shadow: var(--card-shadow);

    a {
      width: var(--touch-target-size);
      height: var(--touch-target-size);
      border-color: var(--color-border);
      background: var(--color-surface);
      color: var(--color-primary);
      line-height: var(--touch-target-size);
    }
  }

  :global(.leaflet-control-attribution),
  :global(.leaflet-control-attribution) a {
    background: var(--color-surface);
    color: var(--color-secondary);
  }

  :global(.leaflet-control-attribution) a {
    text-decoration: underline;
  }
}
