import { formatAddress, type MissingDetail, type PlaceTableRow } from '@lookabout/domain';
import { Badge, Checkbox, Group, Image, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { CategoryBadge, useCategory } from '@/features/categories';
import { formatDate } from '@/services/format';
import { getEditorPath } from '../hooks/use-table-path';
import type { SelectionProps } from '../types';
import classes from './PlaceTable.module.css';

const THUMBNAIL_SIZE_PX = 48;
const MISSING_LABELS: Record<MissingDetail, string> = {
  photo: 'Photo',
  hours: 'Hours',
  description: 'Description',
};

/** Selects or deselects all of `placeIds`. */
function SelectionCheckbox({
  label,
  placeIds,
  selectedIds,
  onSelectionChange,
}: SelectionProps & { label: string; placeIds: string[] }): ReactElement {
  const selectedCount = placeIds.filter((id) => selectedIds.includes(id)).length;
  const isChecked = selectedCount === placeIds.length;
  const toggleSelection = (): void => {
    const otherIds = selectedIds.filter((id) => !placeIds.includes(id));
    onSelectionChange(isChecked ? otherIds : [...otherIds, ...placeIds]);
  };

  return (
    <label className={classes.checkboxTarget}>
      <Checkbox
        aria-label={label}
        size="sm"
        checked={isChecked}
        indeterminate={selectedCount > 0 && !isChecked}
        onChange={toggleSelection}
      />
    </label>
  );
}

function PlaceRow({ row, ...selection }: SelectionProps & { row: PlaceTableRow }): ReactElement {
  const { search } = useLocation();
  const category = useCategory(row.categoryId);

  return (
    <Table.Tr className={classes.row}>
      <Table.Td p={0}>
        <SelectionCheckbox label={`Select ${row.title}`} placeIds={[row.id]} {...selection} />
      </Table.Td>
      <Table.Td pl={0}>
        <Link to={getEditorPath(row.id)} state={search} className={classes.link}>
          {row.thumbnailUrl ? (
            <Image
              src={row.thumbnailUrl}
              alt=""
              loading="lazy"
              w={THUMBNAIL_SIZE_PX}
              h={THUMBNAIL_SIZE_PX}
              flex="none"
              radius="sm"
            />
          ) : (
            <CategoryBadge categoryId={row.categoryId} sizePx={THUMBNAIL_SIZE_PX} />
          )}
          <div>
            <Text fw={700} lh={1.3}>
              {row.title}
            </Text>
            <Text size="sm" c="dimmed">
              {formatAddress(row)}
            </Text>
          </div>
        </Link>
      </Table.Td>
      <Table.Td visibleFrom="xs">{category?.name}</Table.Td>
      <Table.Td visibleFrom="sm">
        <Group gap="xs">
          {row.missingDetails.map((detail) => (
            <Badge key={detail} variant="light" color="warning">
              {MISSING_LABELS[detail]}
            </Badge>
          ))}
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="lg" c="dimmed">
        {formatDate(row.updatedAt)}
      </Table.Td>
    </Table.Tr>
  );
}

export function PlaceTable({
  rows,
  ...selection
}: SelectionProps & { rows: PlaceTableRow[] }): ReactElement {
  return (
    <Table layout="fixed" horizontalSpacing="md">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w={52} p={0}>
            <SelectionCheckbox
              label="Select all on this page"
              placeIds={rows.map(({ id }) => id)}
              {...selection}
            />
          </Table.Th>
          <Table.Th pl={0}>Place</Table.Th>
          <Table.Th w="20%" visibleFrom="xs">
            Category
          </Table.Th>
          <Table.Th w={224} visibleFrom="sm">
            Missing
          </Table.Th>
          <Table.Th w={124} visibleFrom="lg">
            Changed
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <PlaceRow key={row.id} row={row} {...selection} />
        ))}
      </Table.Tbody>
    </Table>
  );
}
