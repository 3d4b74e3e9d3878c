/* assets.ts declares the --color, --space, --shape and --font properties from the design tokens. */

:root {
  --border: var(--shape-borderWidth) solid var(--color-border);
  --dotted-border: var(--shape-borderWidth) dotted var(--color-border);
  --shadow-offset: var(--shape-shadowOffset) var(--shape-shadowOffset);
  --touch-target: 2.75rem;
  --page-margin: clamp(var(--space-lg), 4vw, var(--space-xxl));
  --section-gap: clamp(var(--space-xl), 3.5vw, 44px);
  --transition: 150ms;
  color-scheme: light dark;
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --transition: 0s;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-body) / 1.5 'Space Grotesk Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: clamp(1.5rem, 1rem + 2.8vw, var(--font-display));
  hyphens: auto;
  hyphenate-limit-chars: 16;
  line-height: 1.15;
}

ul {
  list-style: none;
}

a {
  color: var(--color-primary);
  text-decoration: none;
  text-underline-offset: 0.2em;
}

a:where(:hover) {
  text-decoration: underline;
}

:is(a, button):active {
  opacity: 0.8;
}

:focus-visible {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

img,
picture,
small {
  display: block;
}

img {
  object-fit: cover;
}

small {
  color: var(--color-textSecondary);
  font-size: var(--font-caption);
}

summary {
  padding: var(--space-md);
  color: var(--color-primary);
  font-weight: 600;
  cursor: pointer;
}

.icon {
  flex: none;
  width: 1.35em;
  height: 1.35em;
  fill: currentColor;
}

.secondary-text {
  color: var(--color-textSecondary);
  font-size: var(--font-small);
}

.display-text {
  color: var(--color-primary);
  font-family: 'Jersey 25', 'Space Grotesk Variable', system-ui, sans-serif;
  font-weight: 400;
  line-height: 0.95;
  letter-spacing: 0.02em;
  text-shadow: 0.05em 0.05em var(--color-emphasisShadow);
  text-transform: uppercase;
}

.prose {
  line-height: 1.6;
  white-space: pre-line;
}

.prose small {
  margin-top: var(--space-sm);
}

.card {
  overflow: hidden;
  border: var(--border);
  border-radius: var(--shape-radius);
  background: var(--color-surface);
  box-shadow: var(--shadow-offset) var(--color-cardShadow);
  text-decoration: none;
  transition:
    border-color var(--transition),
    box-shadow var(--transition);
}

:is(a.card, .place-item):is(:hover, :focus-within) {
  border-color: var(--color-primary);
  box-shadow: var(--shadow-offset) var(--color-emphasisShadow);
}

.button,
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  border: var(--border);
  border-radius: var(--shape-radius);
  background: var(--color-surface);
  font-weight: 600;
  text-decoration: none;
  transition: border-color var(--transition);
}

.button {
  padding: var(--space-md) var(--space-lg);
  border-color: var(--color-primary);
}

.primary-button {
  background: var(--color-primary);
  box-shadow: var(--shadow-offset) var(--color-emphasisShadow);
  color: var(--color-onPrimary);
}

.chip {
  padding: 0 var(--space-md);
  color: var(--color-text);
  font-size: var(--font-small);
}

.chip:hover {
  border-color: var(--color-primary);
}

.chip[aria-current='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-onPrimary);
}

.category-icon {
  display: grid;
  flex: none;
  place-items: center;
  color: var(--color-categoryIcon);
}

.category-badge,
.category-pin {
  width: 1.85em;
  height: 1.85em;
  border-radius: var(--shape-radius);
  font-size: var(--font-micro);
}

.category-artwork {
  width: 100%;
  height: 100%;
  background-image: radial-gradient(rgb(0 0 0 / 12%) 1px, transparent 1.5px);
  background-size: 8px 8px;
}

.category-artwork .icon {
  filter: drop-shadow(0.07em 0.07em rgb(255 255 255 / 60%));
}

.open-state {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-sm);
  color: var(--color-textSecondary);
  font-size: var(--font-caption);
}

.open-state span {
  padding: 0.1em 0.6em;
  border-radius: var(--shape-smallRadius);
  background: color-mix(in srgb, currentColor 12%, var(--color-surface));
  font-weight: 700;
}

[data-status='open'] {
  color: var(--color-success);
}

[data-status='closingSoon'] {
  color: var(--color-warning);
}

[data-status='closed'] {
  color: var(--color-error);
}

.photo-caption {
  position: absolute;
  inset: auto 0 0;
  padding: var(--space-xxl) var(--space-md) var(--space-sm);
  background: linear-gradient(transparent, rgb(0 0 0 / 60%) 40px, rgb(0 0 0 / 75%));
  color: white;
  font-size: var(--font-small);
  line-height: 1.35;
}

.photo-caption small {
  color: inherit;
  font-size: var(--font-micro);
}
