import {
  DisclaimerIllustration,
  SettingsIllustration,
} from './illustrations/settings';
import type { Topic } from './types';

export const SETTINGS_TOPICS: Topic[] = [
  {
    title: 'Settings and privacy',
    icon: 'cog-outline',
    Illustration: SettingsIllustration,
    steps: [
      'Tap the gear on the home screen for [Settings] and the [Content version].',
      '[Sign out] removes the shared numbers from this device and keeps your own.',
      '[Clear personal data] erases your own numbers and every event, even one in progress. This cannot be undone.',
    ],
    note: 'The app never asks for a patient’s name or record number. Events and personal numbers are never uploaded.',
  },
  {
    title: 'Disclaimer',
    icon: 'shield-check-outline',
    Illustration: DisclaimerIllustration,
    steps: [
      'Read and accept it on first launch, and again whenever the checklists are updated.',
      'To read it at any time, open [Settings] and tap [Disclaimer].',
    ],
    note: 'The checklists are informational, for licensed providers. They do not replace clinical judgment or your unit’s protocols.',
  },
];
