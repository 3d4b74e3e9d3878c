import { IMPORT_FIELD_LABELS, type ImportIssue, type ImportRow } from '@lookabout/domain';
import { Badge, Group, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { CategoryBadge, useCategory } from '@/features/categories';
import { ROW_STATUS_STYLES } from '../services/row-statuses';

function IssueList({
  issues = [],
  color,
}: {
  issues?: ImportIssue[];
  color: string;
}): ReactElement[] {
  return issues.map(({ field, message }, index) => (
    <Text key={index} size="sm" c={color}>
      {field && <b>{IMPORT_FIELD_LABELS[field]}: </b>}
      {message}
    </Text>
  ));
}

function ChangeList({ changes }: Pick<ImportRow, 'changes'>): ReactElement[] {
  return changes.map(({ field, before, after }) => (
    <Text key={field} size="sm">
      <b>{IMPORT_FIELD_LABELS[field]}: </b>
      {before && (
        <>
          <Text component="del" c="dimmed" td="line-through" inherit>
            {before}
          </Text>
          {' → '}
        </>
      )}
      {after || <i>removed</i>}
    </Text>
  ));
}

interface ReportRowProps extends ImportRow {
  errors?: ImportIssue[];
  warnings?: ImportIssue[];
}

export function ReportRow({
  row,
  name,
  status,
  categoryId,
  changes,
  errors,
  warnings,
}: ReportRowProps): ReactElement {
  const category = useCategory(categoryId);
  const { label, color } = ROW_STATUS_STYLES[status];

  return (
    <Table.Tr>
      <Table.Td c="dimmed">{row}</Table.Td>
      <Table.Td fw={700}>{name}</Table.Td>
      <Table.Td visibleFrom="xs">
        <Badge variant="light" color={color}>
          {label}
        </Badge>
      </Table.Td>
      <Table.Td>
        {status === 'new' && (
          <Group gap="sm">
            <CategoryBadge categoryId={categoryId} sizePx={22} />
            {category?.name}
          </Group>
        )}
        <ChangeList changes={changes} />
        <IssueList issues={errors} color="error" />
        <IssueList issues={warnings} color="warning" />
      </Table.Td>
    </Table.Tr>
  );
}
