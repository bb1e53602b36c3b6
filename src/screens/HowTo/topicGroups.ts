import { CHECKLIST_TOPICS, EVENT_TOPICS } from './bedsideTopics';
import { NUMBER_TOPICS, SHARING_TOPICS } from './phoneBookTopics';
import { SETTINGS_TOPICS } from './settingsTopics';
import type { TopicGroup } from './types';

export const TOPIC_GROUPS: TopicGroup[] = [
  { title: 'Use a checklist', topics: CHECKLIST_TOPICS },
  { title: 'Follow the patient', topics: EVENT_TOPICS },
  { title: 'Call and keep numbers', topics: NUMBER_TOPICS },
  { title: 'Share with your unit', topics: SHARING_TOPICS },
  { title: 'About the app', topics: SETTINGS_TOPICS },
];
