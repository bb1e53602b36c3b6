import { AppButton } from '../../components/common/AppButton';
import { ChecklistRows } from '../../components/common/ChecklistRows';
import { EmptyState } from '../../components/common/EmptyState';
import { searchChecklists } from '../../content/search';
import { useOpenChecklist } from './useOpenChecklist';

interface Props {
  query: string;
  onClear: () => void;
}

export const SearchResults = ({ query, onClear }: Props) => {
  const openChecklist = useOpenChecklist();
  const results = searchChecklists(query);
  if (results.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="No checklist found"
        message="Try a symptom, a drug or an abbreviation."
      >
        <AppButton label="Clear" variant="outlined" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <ChecklistRows
      checklists={results}
      onSelect={checklistId => {
        openChecklist(checklistId);
        // Home must show the running checklists when the user comes back.
        onClear();
      }}
    />
  );
};
