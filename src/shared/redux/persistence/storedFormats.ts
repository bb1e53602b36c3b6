import { disclaimerFormat } from '../disclaimerSlice';
import { episodesFormat } from '../episodes/episodesFormat';
import { personalEntriesFormat } from '../phoneBook/personalEntriesSlice';
import { sessionFormat } from '../phoneBook/sessionSlice';
import { sharedEntriesFormat } from '../phoneBook/sharedEntriesSlice';
import type { StoredFormat } from './storedFormat';

export const storedFormats: StoredFormat<unknown, unknown>[] = [
  disclaimerFormat,
  episodesFormat,
  personalEntriesFormat,
  sessionFormat,
  sharedEntriesFormat,
];
