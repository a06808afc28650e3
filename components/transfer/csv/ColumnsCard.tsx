import { useState } from 'react';

import { AddRow } from '@/components/day/AddRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/domain/text';
import {
  assignColumn,
  findColumn,
  inferColumnMapping,
  listColumnValues,
  listUnusedColumns,
  type ColumnMapping,
  type RowFilter,
} from '@/domain/transfer/csv/columnMapping';
import {
  FIELD_LABELS,
  SELECTABLE_FIELDS,
  type Field,
  type SelectableField,
} from '@/domain/transfer/csv/fields';
import type { CsvColumn, CsvTable } from '@/domain/transfer/csv/tables';
import { quoteValue, abbreviateText } from '@/domain/transfer/invalidFile';

import { ChoiceRow, ChoiceSheet, type Choice } from './ChoiceRow';

const REQUIRED_FIELDS: readonly Field[] = ['date', 'bristol'];

interface MappingProps {
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

function formatSamples({ samples }: CsvColumn): string {
  return samples.map(abbreviateText).join(', ');
}

function listColumnChoices(columns: CsvColumn[]): Choice<number>[] {
  return columns.map((column) => ({
    value: column.index,
    label: abbreviateText(column.name),
    description: formatSamples(column) || 'Empty',
  }));
}

function TableRow({ tables, mapping, onChange }: MappingProps & { tables: CsvTable[] }) {
  const choices = tables.map((table) => ({
    value: table,
    label: `From row ${(table.header ?? table.rows[0])?.number}`,
    description: `${formatCount(table.rows.length, 'row')}: ${abbreviateText(table.columns.map(({ name }) => name).join(', '))}`,
  }));
  return (
    <ChoiceRow
      title="Table"
      description={`The file has ${tables.length}`}
      question="Which table has your movements?"
      choices={choices}
      selectedValue={mapping.table}
      onSelect={(table) => onChange(inferColumnMapping(table))}
    />
  );
}

function FieldRow({ field, mapping, onChange }: MappingProps & { field: SelectableField }) {
  const column = findColumn(mapping, field);
  const columnChoices = listColumnChoices(mapping.table.columns);
  return (
    <ChoiceRow<number | null>
      title={FIELD_LABELS[field]}
      description={(column && formatSamples(column)) || undefined}
      question={FIELD_LABELS[field]}
      hint="Which column has it?"
      choices={
        REQUIRED_FIELDS.includes(field)
          ? columnChoices
          : [...columnChoices, { value: null, label: 'No column' }]
      }
      selectedValue={column?.index}
      onSelect={(index) => onChange(assignColumn(mapping, field, index ?? undefined))}
    />
  );
}

/** Asks for the column first, and then for its value. */
function FilterRow({ mapping, onChange }: MappingProps) {
  const { table, filter } = mapping;
  const [isOpen, setIsOpen] = useState(false);
  const [pickedColumn, setPickedColumn] = useState<CsvColumn>();
  const filterColumn = table.columns.find(({ index }) => index === filter?.columnIndex);

  function closeSheet() {
    setIsOpen(false);
    setPickedColumn(undefined);
  }

  function changeFilter(nextFilter: RowFilter | null) {
    closeSheet();
    onChange({ ...mapping, filter: nextFilter });
  }

  return (
    <>
      <ListRow
        title="Only rows where"
        value={
          filterColumn
            ? `${abbreviateText(filterColumn.name)} is ${quoteValue(filter?.value)}`
            : 'All rows'
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !pickedColumn && (
        <ChoiceSheet<number | null>
          title="Only rows where…"
          subtitle="For a file that mixes meals, moods and movements. Which column tells them apart?"
          choices={[{ value: null, label: 'All rows' }, ...listColumnChoices(table.columns)]}
          isSelected={(index) => index === (filter?.columnIndex ?? null)}
          onSelect={(selectedIndex) =>
            selectedIndex === null
              ? changeFilter(null)
              : setPickedColumn(table.columns.find(({ index }) => index === selectedIndex))
          }
          onDismiss={closeSheet}
        />
      )}
      {pickedColumn && (
        <ChoiceSheet
          title={`${abbreviateText(pickedColumn.name)} is…`}
          choices={listColumnValues(table, pickedColumn.index).map(({ text, rowCount }) => ({
            value: text,
            label: quoteValue(text),
            description: formatCount(rowCount, 'row'),
          }))}
          isSelected={(value) => pickedColumn === filterColumn && value === filter?.value}
          onSelect={(value) => changeFilter({ columnIndex: pickedColumn.index, value })}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

function UnusedColumnRow({ column, mapping, onChange }: MappingProps & { column: CsvColumn }) {
  const choices = SELECTABLE_FIELDS.map((field) => {
    const currentColumn = findColumn(mapping, field);
    const description = currentColumn && `Instead of ${quoteValue(currentColumn.name)}`;
    return { value: field, label: FIELD_LABELS[field], description };
  });
  return (
    <ChoiceRow<SelectableField | null>
      title={quoteValue(column.name)}
      description={formatSamples(column)}
      question={`What is in ${quoteValue(column.name)}?`}
      hint={formatSamples(column)}
      choices={[{ value: null, label: 'Not used' }, ...choices]}
      selectedValue={null}
      onSelect={(field) => field && onChange(assignColumn(mapping, field, column.index))}
    />
  );
}

export function ColumnsCard({ tables, ...props }: MappingProps & { tables: CsvTable[] }) {
  const [showsUnusedColumns, setShowsUnusedColumns] = useState(false);
  const unusedColumns = listUnusedColumns(props.mapping);
  const fields = SELECTABLE_FIELDS.filter(
    (field) => REQUIRED_FIELDS.includes(field) || findColumn(props.mapping, field)?.samples.length,
  );
  return (
    <Section label="Columns">
      <ListCard>
        {tables.length > 1 && <TableRow tables={tables} {...props} />}
        {fields.map((field) => (
          <FieldRow key={field} field={field} {...props} />
        ))}
        <FilterRow {...props} />
        {!showsUnusedColumns && unusedColumns.length > 0 && (
          <AddRow
            label={`${formatCount(unusedColumns.length, 'more column')} in the file`}
            onPress={() => setShowsUnusedColumns(true)}
          />
        )}
        {showsUnusedColumns &&
          unusedColumns.map((column) => (
            <UnusedColumnRow key={column.index} column={column} {...props} />
          ))}
      </ListCard>
    </Section>
  );
}
