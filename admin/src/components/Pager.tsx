import { Group, Pagination } from '@mantine/core';
import type { ReactElement } from 'react';

interface PagerProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageCount, onChange }: PagerProps): ReactElement | null {
  if (pageCount <= 1) return null;
  return (
    <Group component="nav" aria-label="Pages" justify="center">
      <Pagination
        size="xl"
        value={page}
        total={pageCount}
        onChange={onChange}
        getItemProps={(itemPage) => ({ 'aria-label': `Page ${itemPage}` })}
        getControlProps={(control) => ({ 'aria-label': `Go to the ${control} page` })}
      />
    </Group>
  );
}
