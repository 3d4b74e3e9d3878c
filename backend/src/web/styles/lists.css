.filters {
  display: grid;
  gap: var(--space-xs);
  margin-bottom: calc(-0.5 * var(--section-gap));
}

.chip-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding-block: var(--space-xs);
}

@media (width < 56rem) {
  .chip-row {
    flex-wrap: nowrap;
    overflow-x: auto;
    margin-inline: calc(-1 * var(--page-margin));
    padding-inline: var(--page-margin);
    scrollbar-width: thin;
  }

  /* A new page starts unscrolled, so the selection has to be at the start of its row. */
  .chip[aria-current='true'],
  .chip-row:first-child .chip:first-child {
    order: -1;
  }
}

@media (min-width: 56rem) {
  .chip-row + .chip-row {
    margin-top: var(--space-xs);
    padding-top: var(--space-md);
    border-top: var(--dotted-border);
  }
}

.filters details .chip-row {
  flex-wrap: wrap;
}

.filters summary {
  padding-inline: 0;
  font-size: var(--font-small);
}

.category-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 26%), 1fr));
  gap: var(--space-md);
}

.category-tiles a {
  display: grid;
  grid-template-rows: auto 1fr auto;
  padding: var(--space-md);
  color: var(--color-text);
  line-height: 1.3;
  font-size: clamp(var(--font-small), 4vw, var(--font-body));
}

.category-tiles .category-badge {
  margin-bottom: var(--space-sm);
  font-size: var(--font-heading);
}

.place-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 19rem), 1fr));
  gap: var(--space-md);
}

.place-item {
  position: relative;
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md);
}

.place-item h3 {
  font-size: var(--font-body);
  line-height: 1.3;
}

.place-item a {
  color: inherit;
  outline: 0;
  text-decoration: none;
}

/* Extends the link over the whole item. */
.place-item a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.place-picture {
  flex: none;
  overflow: hidden;
  width: 68px;
  height: 68px;
  border-radius: var(--shape-smallRadius);
  background: var(--color-border);
  font-size: 24px;
}

.place-picture :is(picture, img) {
  width: 100%;
  height: 100%;
}

.place-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.place-excerpt {
  display: none;
}

.place-distance {
  flex: none;
  color: var(--color-primary);
  font-size: var(--font-small);
  font-weight: 700;
}

@media (min-width: 40rem) {
  .place-cards {
    grid-template-columns: repeat(auto-fill, minmax(17.5rem, 1fr));
    gap: var(--space-xl);
  }

  .place-cards .place-item {
    flex-direction: column;
    gap: 0;
    padding: 0;
  }

  .place-cards .place-picture {
    width: 100%;
    height: 220px;
    border-radius: 0;
    font-size: 60px;
  }

  .place-cards .place-text {
    padding: var(--space-lg);
  }

  .place-cards h3 {
    font-size: var(--font-heading);
  }

  .place-cards .place-excerpt {
    display: -webkit-box;
    overflow: hidden;
    margin-top: var(--space-xs);
    font-size: var(--font-small);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .place-cards .open-state {
    margin-top: auto;
    padding-top: var(--space-sm);
  }
}

@media (min-width: 64rem) {
  .category-tiles {
    grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  }
}

.pagination,
.suggestions {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  text-align: center;
}

.pagination {
  margin-top: var(--section-gap);
}

.suggestions {
  flex-wrap: wrap;
}

.suggestions span {
  width: 100%;
}
