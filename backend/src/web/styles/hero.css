/* Two rows of roofs along the bottom edge, in --skyline-color and of --skyline-height. */
.skyline {
  position: relative;
}

.skyline::before,
.skyline::after {
  content: '';
  position: absolute;
  inset: auto 0 -1px;
  background: var(--skyline-color);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 800 80' preserveAspectRatio='none' width='800' height='80'%3E%3Cpath d='M-1 81V58h15l16-16 16 16h10V44h6v-8h8v8h18v16h12l14-12 14 12h10V26l9-26 9 26v22h34l12 12h14V52l18-14 18 14v12h22V50h8v-7h8v-7h8v7h8v7h8v12h16l15-14 15 14h18V24h7v6h7v-6h7v6h7v-6h7v22h26V34l10-16 10 16v28h20l16-14 16 14v4h20V50l8-10h22v-7h7v7h6l8 10v12h18V46a16 16 0 0 1 14-16v-9h4v9a16 16 0 0 1 14 16v16h16l14-14 14 14 14-14 14 14h12V42h30v22h14l14-12 10 6h17v23z'/%3E%3C/svg%3E")
    repeat-x left bottom / auto 100%;
  pointer-events: none;
}

.skyline::before {
  height: var(--skyline-height);
  opacity: 0.3;
  mask-position: -130px bottom;
}

.skyline::after {
  height: calc(0.625 * var(--skyline-height));
}

.hero {
  --hero-background: var(--color-primary);
  --hero-title: var(--color-onPrimary);
  --max-title-size: min(14cqi, 4rem);
  --skyline-color: var(--color-background);
  --skyline-height: 48px;
  margin-bottom: var(--space-lg);
  padding-block: var(--page-margin) calc(var(--skyline-height) + var(--space-lg));
  background: radial-gradient(rgb(255 255 255 / 10%) 1px, transparent 1.5px) 0 0 / 16px 16px
    var(--hero-background);
  color: white;
}

@media screen and (prefers-color-scheme: dark) {
  .hero {
    --hero-background: var(--color-border);
    --hero-title: var(--color-primary);
  }
}

.hero .container {
  display: grid;
  align-items: center;
  gap: var(--space-lg) var(--section-gap);
}

.hero a:focus-visible {
  outline-color: white;
}

.hero-text {
  container-type: inline-size;
  display: grid;
  gap: var(--space-xs);
}

/* A capital is about 0.55 em wide, so at this size the longest word fits the container. */
.hero h1 {
  color: var(--hero-title);
  font-size: clamp(1.5rem, 180cqi / var(--word-length), var(--max-title-size));
}

.town-hero .hero-text {
  gap: var(--space-md);
}

.town-hero h1 {
  --max-title-size: min(18cqi, 6rem);
}

.town-hero h1 + p {
  margin-bottom: var(--space-sm);
  font-size: clamp(var(--font-body), 2vw, var(--font-heading));
}

.town-hero .chip {
  border-color: rgb(255 255 255 / 35%);
  background: var(--hero-background);
  color: inherit;
}

.town-hero .chip:hover {
  border-color: white;
}

.search-form {
  display: flex;
  gap: var(--space-xs);
  padding: var(--space-xs);
  border-radius: var(--shape-radius);
  background: var(--color-surface);
  box-shadow: var(--shadow-offset) var(--color-emphasisShadow);
}

.search-form :is(input, button) {
  height: 3rem;
  border: 0;
  border-radius: var(--shape-smallRadius);
  font: inherit;
}

.search-form input {
  flex: 1;
  padding-inline: var(--space-md);
  background: none;
  color: var(--color-text);
  outline-offset: -3px;
}

.search-form ::placeholder {
  color: var(--color-textSecondary);
}

.search-form button {
  display: grid;
  place-items: center;
  width: 3rem;
  background: var(--color-primary);
  color: var(--color-onPrimary);
  cursor: pointer;
}

.search-form button:focus-visible {
  outline-color: currentColor;
  outline-offset: -6px;
}

.highlights {
  display: grid;
  grid-template: 1fr 1fr / 3fr;
  grid-auto-columns: 2fr;
  grid-auto-flow: column;
  gap: clamp(var(--space-sm), 1.5vw, var(--space-lg));
  height: clamp(14rem, 40vw, 25rem);
}

.highlights a {
  position: relative;
  overflow: hidden;
  border: var(--shape-borderWidth) solid white;
  border-radius: var(--shape-radius);
  box-shadow: var(--shadow-offset) var(--color-categoryIcon);
  font-size: clamp(2rem, 5vw, 3.5rem);
  text-decoration: none;
}

.highlights a:is(:first-child, :nth-child(2):last-child) {
  grid-row: span 2;
}

.highlights img {
  width: 100%;
  height: 100%;
  transition: scale var(--transition);
}

.highlights a:hover img {
  scale: 1.03;
}

@media (width < 40rem) {
  .highlights {
    display: flex;
    gap: var(--space-md);
    overflow-x: auto;
    margin-inline: calc(-1 * var(--page-margin));
    padding: var(--space-xs) var(--page-margin);
    scroll-snap-type: x mandatory;
    scrollbar-width: none;
  }

  .highlights a {
    flex: 1 0 82%;
    scroll-snap-align: center;
  }
}

@media (min-width: 56rem) {
  .hero .container {
    grid-template-columns: 3fr 2fr;
  }

  .town-hero {
    --skyline-height: 80px;
    padding-top: var(--section-gap);
  }

  .town-hero .container {
    grid-template-columns: 5fr 6fr;
  }
}
