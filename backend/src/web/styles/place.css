.breadcrumb {
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
  padding-block: clamp(0px, 1vw, var(--space-md));
}

.breadcrumb a {
  flex: none;
  outline-offset: -3px;
}

.breadcrumb a + a::before {
  content: '';
  height: 1em;
  margin-inline: var(--space-sm);
  border-left: var(--border);
  rotate: 15deg;
}

.place-overview {
  display: grid;
  gap: var(--space-lg) var(--section-gap);
}

.gallery {
  display: grid;
  align-self: start;
  gap: var(--space-md);
}

.gallery-artwork {
  --skyline-color: color-mix(in srgb, var(--color-categoryIcon) 30%, transparent);
  --skyline-height: 64px;
  min-height: 12rem;
  font-size: clamp(3.5rem, 8vw, 6rem);
}

.slides {
  display: flex;
  overflow-x: auto;
  background: var(--color-categoryIcon);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.slides figure {
  position: relative;
  flex: 0 0 100%;
  aspect-ratio: 3 / 2;
  /* Keeps the top of the page in view when a thumbnail's link targets this slide. */
  scroll-margin-top: 100vh;
  scroll-snap-align: start;
}

.slides img {
  position: absolute;
  width: 100%;
  height: 100%;
}

.slides .portrait {
  object-fit: contain;
}

.thumbnails {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(3rem, 14%), 1fr));
  gap: var(--space-md);
}

.thumbnails img {
  width: 100%;
  aspect-ratio: 1;
}

.place-summary {
  display: grid;
  align-content: center;
  gap: var(--space-lg);
}

.place-summary header {
  display: grid;
  gap: var(--space-sm);
}

.place-summary .open-state {
  font-size: var(--font-body);
}

.place-summary .contact-list {
  border-top: var(--dotted-border);
  font-size: var(--font-small);
}

.place-summary .contact-list li {
  border-bottom: var(--dotted-border);
}

.place-summary .contact-list a {
  font-weight: 600;
}

.place-category {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-textSecondary);
}

.app-link {
  display: grid;
  gap: var(--space-md);
  text-align: center;
}

.place-visit {
  display: flex;
  flex-direction: column;
  gap: var(--section-gap);
}

.place-visit:empty {
  display: none;
}

.hours {
  padding: var(--space-xs);
  font-size: clamp(var(--font-small), 2vw, var(--font-body));
}

.hours table {
  width: 100%;
  border-collapse: collapse;
}

.hours :is(th, td, p) {
  padding: var(--space-sm) var(--space-md);
  font-weight: inherit;
  text-align: left;
  vertical-align: top;
}

.hours p {
  white-space: pre-line;
}

.hours td {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: pre;
}

.hours th small {
  color: var(--color-warning);
  font-weight: 500;
}

.hours [aria-current] {
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--color-primary);
  font-weight: 700;
}

.hours details:not(:first-child) {
  border-top: var(--dotted-border);
}

.map-section {
  display: grid;
  grid-template-rows: auto 1fr;
}

.map {
  position: relative;
  min-height: 300px;
  max-height: 480px;
  background: var(--color-land);
}

.map-origin {
  position: absolute;
  inset: 50% 0 0 50%;
}

.map-origin > * {
  position: absolute;
}

.category-pin {
  border: var(--shape-borderWidth) solid;
  box-shadow: var(--shadow-offset) var(--color-emphasisShadow);
  font-size: 24px;
  translate: -50% -50%;
}

.map > a {
  position: absolute;
  inset: auto 0 0 auto;
  padding: var(--space-xs) var(--space-sm);
  border-top-left-radius: var(--shape-smallRadius);
  background: var(--color-surface);
  color: var(--color-textSecondary);
  font-size: var(--font-micro);
}

@media (min-width: 56rem) {
  .place-overview {
    grid-template-columns: 7fr 5fr;
  }

  .gallery {
    position: sticky;
    top: var(--space-lg);
  }

  .gallery-artwork {
    --skyline-height: 112px;
    min-height: 20rem;
    max-height: 32rem;
  }

  .place-visit {
    flex-direction: row-reverse;
  }

  .place-visit > * {
    flex: 5;
  }

  .place-visit > .map-section {
    flex: 7;
  }
}
