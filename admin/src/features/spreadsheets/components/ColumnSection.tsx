import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  importFieldSchema,
  type PlaceImportOptions,
  type PlaceImportReport,
} from '@lookabout/domain';
import { NativeSelect, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/FieldGrid';
import { Section } from '@/components/Section';
import { CategorySelect } from '@/features/categories';
import { assignColumn } from '../services/assign-column';
import classes from './ColumnSection.module.css';

const FIELD_OPTIONS = [
  { value: '', label: 'Do not import' },
  ...IMPORT_FIELDS.map((value) => ({ value, label: IMPORT_FIELD_LABELS[value] })),
];

interface ColumnSectionProps {
  report: PlaceImportReport;
  options: PlaceImportOptions;
  onChange: (options: PlaceImportOptions) => void;
}

export function ColumnSection({ report, options, onChange }: ColumnSectionProps): ReactElement {
  // `options` is ahead of `report` while the next preview loads.
  const { mapping = report.mapping, defaultCategoryId = report.defaultCategoryId } = options;
  const mappedCount = Object.values(mapping).filter(Boolean).length;
  const setColumnField = (header: string, value: string): void =>
    onChange({
      ...options,
      mapping: assignColumn(mapping, header, value ? importFieldSchema.parse(value) : null),
    });

  return (
    <Section title="Columns" detail={`${mappedCount} of ${report.columns.length} used`}>
      <Text size="sm" c="dimmed">
        This is how each column of your file is read. Correct any that are wrong.
      </Text>
      <FieldGrid>
        {report.columns.map(({ header, sampleValues }) => (
          <NativeSelect
            key={header}
            classNames={classes}
            label={header}
            description={sampleValues.join(' · ') || 'Empty'}
            data={FIELD_OPTIONS}
            value={IMPORT_FIELDS.find((field) => mapping[field] === header) ?? ''}
            onChange={(event) => setColumnField(header, event.currentTarget.value)}
          />
        ))}
      </FieldGrid>
      <CategorySelect
        label="Category for new places without one"
        maw="22rem"
        value={defaultCategoryId}
        onChange={(categoryId) =>
          onChange({ ...options, defaultCategoryId: categoryId ?? undefined })
        }
      />
    </Section>
  );
}
