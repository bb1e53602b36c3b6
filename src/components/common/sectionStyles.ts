import type { SectionKind } from '../../content/schema';
import type { Tone } from '../../styles/colors';
import type { IconName } from './Icon';

export const SECTION_STYLES: Record<
  SectionKind,
  { title: string; icon: IconName; tone: Tone }
> = {
  action: {
    title: 'Action Items',
    icon: 'format-list-checks',
    tone: 'primary',
  },
  consider: { title: 'Consider', icon: 'lightbulb-outline', tone: 'warning' },
  lab: { title: 'Labs', icon: 'flask-outline', tone: 'lab' },
  medication: { title: 'Medications', icon: 'pill', tone: 'medication' },
};
