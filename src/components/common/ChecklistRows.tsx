import type { Checklist } from '../../content/schema';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

/** The content tests check every `icon` against the glyph map. */
export const getChecklistIcon = (checklist: Checklist): IconName =>
  checklist.icon as IconName;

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
