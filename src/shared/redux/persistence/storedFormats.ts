import { disclaimerFormat } from '../disclaimerSlice';
import { episodesFormat } from '../episodes/episodesFormat';
import type { StoredFormat } from './storedFormat';

export const storedFormats: StoredFormat<unknown, unknown>[] = [
  disclaimerFormat,
  episodesFormat,
];
