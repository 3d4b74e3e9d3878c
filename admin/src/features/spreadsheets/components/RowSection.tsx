import { groupBy, type ImportRow, type PlaceImportReport } from '@lookabout/domain';
import { Box, SegmentedControl, Table } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Pager } from '@/components/Pager';
import { Section } from '@/components/Section';
import { formatCount, formatNumber } from '@/services/format';
import { listUsedStatuses, ROW_STATUS_STYLES } from '../services/row-statuses';
import { ReportRow } from './ReportRow';

const PAGE_SIZE = 25;

/** Returns the filters that have rows. The first holds all rows, with the rejected ones at the top. */
function listRowFilters({
  rows,
  counts,
  warnings,
}: PlaceImportReport): { name: string; rows: ImportRow[] }[] {
  const statusFilters = listUsedStatuses(counts).map((status) => ({
    name: ROW_STATUS_STYLES[status].label,
    rows: rows.filter((row) => row.status === status),
  }));
  const warnedRowNumbers = new Set(warnings.map(({ row }) => row));
  const warnedRows = rows.filter(({ row }) => warnedRowNumbers.has(row));
  return [
    { name: 'All', rows: statusFilters.flatMap((filter) => filter.rows) },
    ...statusFilters,
    ...(warnedRows.length > 0 ? [{ name: 'With warnings', rows: warnedRows }] : []),
  ];
}

export function RowSection({ report }: { report: PlaceImportReport }): ReactElement {
  const [selection, setSelection] = useState({ filterName: 'All', page: 1 });
  const filters = listRowFilters(report);
  const { name: filterName, rows } =
    filters.find(({ name }) => name === selection.filterName) ?? filters[0];
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  const page = Math.min(selection.page, pageCount);
  const errorsByRow = groupBy(report.errors, ({ row }) => row);
  const warningsByRow = groupBy(report.warnings, ({ row }) => row);

  return (
    <>
      <Section title="Rows" detail={formatCount(report.rows.length, 'row')} hasPadding={false}>
        <Box p="lg" pb="xs">
          <SegmentedControl
            aria-label="Rows to show"
            data={filters.map((filter) => ({
              value: filter.name,
              label: `${filter.name} · ${formatNumber(filter.rows.length)}`,
            }))}
            value={filterName}
            onChange={(name) => setSelection({ filterName: name, page: 1 })}
          />
        </Box>
        <Table layout="fixed" horizontalSpacing="lg" verticalSpacing="md">
          <Table.Thead>
            <Table.Tr>
              <Table.Th w={80}>Row</Table.Th>
              <Table.Th w="28%">Place</Table.Th>
              <Table.Th w={124} visibleFrom="xs">
                Result
              </Table.Th>
              <Table.Th>Details</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((row) => (
              <ReportRow
                key={row.row}
                {...row}
                errors={errorsByRow.get(row.row)}
                warnings={warningsByRow.get(row.row)}
              />
            ))}
          </Table.Tbody>
        </Table>
      </Section>
      <Pager
        page={page}
        pageCount={pageCount}
        onChange={(newPage) => setSelection({ filterName, page: newPage })}
      />
    </>
  );
}
