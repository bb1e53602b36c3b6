import type { Checklist } from '../../content/schema';
import { Card } from './Card';
import { getChecklistIcon } from './checklistIcon';
import { ListRow } from './ListRow';

interface Props {
  checklists: Checklist[];
  onSelect: (checklistId: string) => void;
}

export const ChecklistRows = ({ checklists, onSelect }: Props) => (
  <Card>
    {checklists.map(checklist => (
      <ListRow
        key={checklist.id}
        icon={getChecklistIcon(checklist)}
        title={checklist.title}
        subtitle={checklist.summary}
        onPress={() => onSelect(checklist.id)}
      />
    ))}
  </Card>
);
