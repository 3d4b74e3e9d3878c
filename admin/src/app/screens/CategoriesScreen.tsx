import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { CategoryDialog, CategoryList } from '@/features/categories';

export function CategoriesScreen(): ReactElement {
  const [isAdding, addDialog] = useDisclosure();
  const addButton = (
    <Button leftSection={<Icon path={mdiPlus} />} onClick={addDialog.open}>
      Add a category
    </Button>
  );
  return (
    <Screen title="Categories" actions={addButton}>
      <CategoryList />
      <CategoryDialog category={null} isOpen={isAdding} onClose={addDialog.close} />
    </Screen>
  );
}
