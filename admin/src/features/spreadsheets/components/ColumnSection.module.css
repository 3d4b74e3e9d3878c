.label,
.description {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.input:has([value='']:checked) {
  border-style: dotted;
  background: var(--color-background);
  color: var(--color-secondary);
}
