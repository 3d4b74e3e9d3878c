.list {
  margin: 0;
  padding: 0;
  list-style: none;

  &:empty {
    display: none;
  }

  > li + li {
    border-top: var(--dotted-rule);
  }
}
