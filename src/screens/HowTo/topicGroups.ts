import { CHECKLIST_TOPICS, EVENT_TOPICS } from './bedsideTopics';
import type { TopicGroup } from './types';

export const TOPIC_GROUPS: TopicGroup[] = [
  { title: 'Use a checklist', topics: CHECKLIST_TOPICS },
  { title: 'Follow the patient', topics: EVENT_TOPICS },
];
