import { NavLink, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { CategoryBadge, useCategories } from '@/features/categories';
import { formatCount } from '@/services/format';

export function CategoryCounts(): ReactElement {
  const categoriesQuery = useCategories();
  return (
    <QueryState query={categoriesQuery}>
      {(categoriesById) => (
        <Section title="Places by category" hasPadding={false}>
          <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }} spacing="xs" p="sm">
            {[...categoriesById.values()]
              .filter(({ parentId }) => parentId === null)
              .map(({ id, name, totalPlaceCount }) => (
                <NavLink
                  key={id}
                  component={Link}
                  to={`/places?categoryId=${id}`}
                  leftSection={<CategoryBadge categoryId={id} sizePx={48} />}
                  label={
                    <Text span fw={700} size="md">
                      {name}
                    </Text>
                  }
                  description={formatCount(totalPlaceCount, 'place')}
                />
              ))}
          </SimpleGrid>
        </Section>
      )}
    </QueryState>
  );
}
