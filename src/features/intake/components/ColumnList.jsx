import { useState } from 'react';
import { Button, Icon, ListCard, OptionPicker, SectionTitle } from '../../../design-system';
import { useIsOffline, useMutationFeedback } from '../../../hooks';
import { useChangeImportColumnsMutation } from '../api';
import { LEAD_FIELD_OPTIONS } from '../presentation';
import { DetailRow } from './DetailRow';

const VISIBLE_COLUMN_COUNT = 8;
const UNMATCHED_FIELDS = ['extra', 'ignored'];

const isMatched = (column) => !UNMATCHED_FIELDS.includes(column.leadField);

function getColumnBadge(column) {
  const { label } = LEAD_FIELD_OPTIONS.find(({ value }) => value === column.leadField);
  return { label, tone: isMatched(column) ? 'violet' : 'grey' };
}

/** The file's columns. A long list starts with only the matched ones and the first few. */
export function ColumnList({ leadImport, onSavingChange }) {
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [changeColumns, { isLoading: isSaving }] = useChangeImportColumnsMutation();
  const [editedIndex, setEditedIndex] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = leadImport.columns.map((column, index) => ({ ...column, index }));
  const visibleColumns = columns.filter(
    (column) => isExpanded || column.index < VISIBLE_COLUMN_COUNT || isMatched(column),
  );

  const changeField = async (leadField) => {
    const leadFields = columns.map((column) =>
      column.index === editedIndex ? leadField : column.leadField,
    );
    onSavingChange(true);
    await reportMutation(
      changeColumns({ importId: leadImport.id, importColumnsRequest: { leadFields } }),
    );
    onSavingChange(false);
  };

  return (
    <>
      <SectionTitle title="Columns" detail="Tap one to change it" />
      <ListCard>
        {visibleColumns.map((column) => (
          <DetailRow
            key={column.index}
            title={column.heading}
            subtitle={column.samples.slice(0, 2).join(' · ') || 'Empty in the first rows'}
            badge={getColumnBadge(column)}
            trailing={<Icon name="chevron-down" color="textTertiary" />}
            disabled={isOffline || isSaving}
            onPress={() => setEditedIndex(column.index)}
          />
        ))}
      </ListCard>
      {visibleColumns.length < columns.length && (
        <Button
          variant="text"
          size="small"
          label={`Show all ${columns.length} columns`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <OptionPicker
        isOpen={editedIndex !== null}
        onClose={() => setEditedIndex(null)}
        title="What is in this column?"
        subtitle={columns[editedIndex]?.heading}
        options={LEAD_FIELD_OPTIONS}
        value={columns[editedIndex]?.leadField}
        onSelect={changeField}
      />
    </>
  );
}
