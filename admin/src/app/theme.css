/* Applies the look to Mantine, whose own rules are in a lower cascade layer. theme.ts sets the tokens. */

:root {
  --border: var(--border-width) solid var(--color-border);
  --dotted-rule: var(--border-width) dotted var(--color-border);
  --card-shadow: var(--shadow-offset) 0 var(--color-card-shadow);
  --emphasis-shadow: var(--shadow-offset) 0 var(--color-emphasis-shadow);
  --glyph-shadow: 2px 2px 0 var(--color-emphasis-shadow);
  --color-highlight: color-mix(in srgb, var(--color-primary) 8%, var(--color-surface));
  --font-family-display: 'Jersey 25', sans-serif;
}

/* Keeps a focused control clear of the sticky action bar. */
section :is(a, button, input, select, textarea) {
  scroll-margin-block: 3rem 8rem;
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

.mantine-Paper-root,
.mantine-Popover-dropdown,
.mantine-Notification-root {
  border: var(--border);
  background: var(--color-surface);
  box-shadow: var(--card-shadow);
}

.mantine-Notification-description {
  color: var(--color-text);
  font-size: var(--mantine-font-size-md);
}

.mantine-Modal-title {
  min-width: 0;
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: 1.25;
}

.mantine-Button-root {
  --button-height-md: var(--touch-target-size);
  --button-padding-x-md: 1.125rem;

  flex-shrink: 0;

  &[data-variant='filled']:not([data-disabled]) {
    box-shadow: var(--emphasis-shadow);

    &:active {
      transform: translate(2px, 2px);
      box-shadow: none;
    }
  }
}

.mantine-ActionIcon-root[data-disabled] {
  background: none;
}

.mantine-Input-wrapper {
  --input-height-md: var(--touch-target-size);
  --input-padding: var(--mantine-spacing-md);
  --input-bg: var(--color-surface);
  --input-bd: var(--color-border);
  --input-color: var(--color-text);

  &[data-error] {
    --input-bd: var(--color-error);
  }
}

.mantine-Input-input {
  border-width: var(--border-width);

  &[data-error]:focus-within {
    outline: var(--border-width) solid var(--color-error);
  }
}

.mantine-InputWrapper-label {
  margin-bottom: var(--mantine-spacing-xs);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-Checkbox-description {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.mantine-InputWrapper-error {
  margin-block: var(--mantine-spacing-xs);
  font-weight: 600;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, [data-indeterminate]) {
  border: var(--border-width) solid var(--color-secondary);
  background: var(--color-surface);
}

.mantine-Radio-icon {
  color: var(--color-on-primary);
}

.mantine-Select-option,
.mantine-Menu-item,
.mantine-NavLink-root {
  min-height: var(--touch-target-size);
  border-radius: var(--mantine-radius-md);

  &:hover,
  &:focus {
    background: var(--color-highlight);
  }

  &[data-combobox-selected] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.mantine-Pill-root {
  border-radius: var(--mantine-radius-sm);
  background: var(--color-highlight);
  color: var(--color-primary);
}

.mantine-Badge-root {
  flex-shrink: 0;
  height: auto;
  padding: 0 var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0;
  text-transform: none;
}

.mantine-SegmentedControl-root {
  max-width: 100%;
  padding: 2px;
  overflow-x: auto;
  border: var(--border);
  background: var(--color-surface);
}

.mantine-SegmentedControl-label {
  padding: 0.45rem var(--mantine-spacing-md);
  color: var(--color-text);

  &[data-active] {
    color: var(--color-on-primary);
  }
}

.mantine-Pagination-control {
  font-size: var(--mantine-font-size-md);
  font-weight: 600;

  &[data-active] {
    color: var(--color-on-primary);
  }

  &:not([data-active]) {
    border: var(--border);
    background: var(--color-surface);
  }
}

.mantine-Table-th {
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.mantine-Table-tr {
  border-bottom: 0;
}

.mantine-Table-tbody .mantine-Table-tr {
  border-top: var(--dotted-rule);
}

.mantine-Skeleton-root::after {
  background: var(--color-border);
}
