import * as v from 'valibot';
import { episodeSchema } from '../../episode/model';
import { removeUnknownContent } from '../../episode/runs';
import { defineStoredFormat } from '../persistence/storedFormat';
import { episodesSlice, type EpisodesState } from './episodesSlice';

export const episodesFormat = defineStoredFormat({
  key: episodesSlice.name,
  schema: v.object({
    activeEpisode: v.nullable(episodeSchema),
    earlierEpisodes: v.array(episodeSchema),
  }),
  // After a late read the stored episode may be another patient's, so it never
  // replaces or joins one that the user has begun: it becomes an earlier episode.
  merge: (stored, current: EpisodesState): EpisodesState => {
    const storedActive =
      stored.activeEpisode && removeUnknownContent(stored.activeEpisode);
    const storedEarlier = stored.earlierEpisodes.flatMap(
      episode => removeUnknownContent(episode) ?? [],
    );
    const hasBegun =
      current.activeEpisode !== null || current.earlierEpisodes.length > 0;
    if (!hasBegun) {
      return {
        ...current,
        activeEpisode: storedActive,
        earlierEpisodes: storedEarlier,
      };
    }
    return {
      ...current,
      earlierEpisodes: [
        ...storedEarlier,
        ...(storedActive ? [storedActive] : []),
        ...current.earlierEpisodes,
      ],
    };
  },
});
