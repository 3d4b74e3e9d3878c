body {
  display: grid;
  grid-template: auto 1fr auto / 100%;
  min-height: 100dvh;
}

.container {
  width: min(100% - 2 * var(--page-margin), 1160px);
  margin-inline: auto;
}

.stack {
  display: grid;
  gap: var(--section-gap);
  padding-bottom: calc(1.5 * var(--section-gap));
}

.site-header {
  border-bottom: var(--border);
  background: var(--color-surface);
}

.site-header .container {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  min-height: 3.75rem;
}

.skip-link {
  position: absolute;
  top: var(--space-xs);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-size: clamp(1.5rem, 7vw, 2rem);
  text-decoration: none;
}

.site-navigation {
  display: flex;
  gap: var(--space-xl);
}

.site-navigation a {
  display: flex;
  align-items: center;
  gap: 0.4em;
  color: var(--color-text);
  font-weight: 600;
}

.site-navigation [aria-current='true'] {
  box-shadow: inset 0 calc(-1 * var(--shape-shadowOffset)) var(--color-emphasisShadow);
  color: var(--color-primary);
}

@media (width < 40rem) {
  .site-navigation {
    font-size: var(--font-small);
  }

  /* The wordmark links to the same page. */
  .site-navigation a:first-child {
    display: none;
  }
}

.site-footer {
  padding-block: var(--section-gap);
  border-top: var(--border);
  background: var(--color-surface);
  color: var(--color-textSecondary);
  font-size: var(--font-small);
}

.site-footer .container {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: var(--space-lg);
}

.site-footer .display-text {
  margin-bottom: var(--space-sm);
  font-size: var(--font-display);
}

.footer-links a,
.section-header a,
.breadcrumb a {
  display: flex;
  align-items: center;
  min-height: var(--touch-target);
  font-size: var(--font-small);
}

.contact-list li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.contact-list .icon {
  color: var(--color-primary);
}

.contact-list :is(a, span) {
  flex: 1;
  padding-block: var(--space-md);
  white-space: pre-line;
}

.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-md);
  min-height: var(--touch-target);
  margin-bottom: var(--space-xs);
}

.section-header h2,
.overline {
  font-size: clamp(var(--font-small), 2vw, var(--font-body));
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.section-header h2 {
  display: flex;
  flex: auto;
  align-items: center;
  gap: var(--space-md);
  color: var(--color-primary);
}

.section-header h2::after {
  content: '';
  flex: 1;
  border-top: var(--dotted-border);
}

.section-header a {
  font-weight: 700;
}

.state-message {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
  padding: var(--section-gap) var(--page-margin);
  text-align: center;
}

.state-message :is(h1, h3) {
  font-size: clamp(var(--font-heading), 4vw, var(--font-title));
}

.state-message p {
  color: var(--color-textSecondary);
}

.state-icon {
  display: grid;
  padding: var(--space-lg);
  border: var(--border);
  border-radius: var(--shape-radius);
  background: var(--color-surface);
  box-shadow: var(--shadow-offset) var(--color-cardShadow);
  color: var(--color-primary);
  font-size: var(--font-display);
}

.status-page {
  --skyline-color: var(--color-border);
  --skyline-height: 96px;
  display: grid;
  place-content: center;
  height: 100%;
  padding-block: var(--section-gap) var(--skyline-height);
}

.legal-page {
  gap: var(--space-xl);
  max-width: 46rem;
  padding-top: var(--section-gap);
}

.legal-page .card {
  padding: var(--page-margin);
}
