import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { ImportPreview, ImportResult } from '../../services/api/types';
import { formatCount } from '../../shared/utils/text';

interface Props {
  preview: ImportPreview;
  result: ImportResult;
}

export const ResultSummary = ({ preview, result }: Props) => {
  const { addedCount, replacedCount, skippedCount } = result;
  const errorCount = preview.rows.filter(row => row.status === 'error').length;
  const conflictLabels = preview.rows
    .filter(row => result.conflictRowNumbers.includes(row.rowNumber))
    .map(row => row.label);
  return (
    <ScrollContent>
      <EmptyState
        icon="check-bold"
        title={`${formatCount(addedCount + replacedCount, 'number')} imported`}
        message={`${addedCount} added, ${replacedCount} replaced, ${skippedCount} skipped. Every signed-in device gets the new list.`}
      />
      {conflictLabels.length > 0 && (
        <Notice
          message={`Left out, because another device changed them after the preview: ${conflictLabels.join(', ')}. Import the file again to review them.`}
        />
      )}
      {errorCount > 0 && (
        <Notice
          message={`${formatCount(errorCount, 'row')} could not be read. Fix the file and import it again.`}
        />
      )}
    </ScrollContent>
  );
};
