import type { ComponentType } from 'react';
import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../styles/colors';

export interface Topic {
  title: string;
  icon: IconName;
  tone?: Tone;
  Illustration: ComponentType;
  /** Square brackets mark a label exactly as the app shows it: "Tap [Start]." */
  steps: string[];
  /** A limit of the feature, shown below the steps. */
  note?: string;
}

export interface TopicGroup {
  title: string;
  topics: Topic[];
}
