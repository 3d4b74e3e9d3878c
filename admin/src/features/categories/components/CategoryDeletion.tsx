import { Anchor, Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatCount } from '@/services/format';
import { showSuccess } from '@/services/toasts';
import { deleteCategory } from '../services/categories.api';
import type { IndexedCategory } from '../services/category-index';

interface CategoryDeletionProps {
  category: IndexedCategory;
  onDeleted: () => void;
}

/** The delete button of an unused category, or a link to the places that prevent the deletion. */
export function CategoryDeletion({ category, onDeleted }: CategoryDeletionProps): ReactElement {
  const deletion = useMutation({
    mutationFn: () => deleteCategory(category.id),
    onSuccess: () => {
      showSuccess(`"${category.name}" is deleted.`);
      onDeleted();
    },
  });

  if (category.totalPlaceCount > 0) {
    return (
      <Text size="sm" c="dimmed">
        To delete it, first move its{' '}
        <Anchor
          component={Link}
          to={`/places?categoryId=${category.id}`}
          underline="always"
          inherit
        >
          {formatCount(category.totalPlaceCount, 'place')}
        </Anchor>
        .
      </Text>
    );
  }
  return (
    <Button
      variant="subtle"
      color="error"
      loading={deletion.isPending}
      onClick={() => deletion.mutate()}
    >
      Delete category
    </Button>
  );
}
