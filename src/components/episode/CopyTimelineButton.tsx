import type { Episode } from '../../shared/episode/model';
import {
  buildTimeline,
  formatTimelineText,
} from '../../shared/episode/timeline';
import { useCopyText } from '../../shared/hooks/useCopyText';
import { AppButton } from '../common/AppButton';

interface Props {
  episode: Episode;
  /** Called on each press, before anything is copied. */
  canCopy?: () => boolean;
}

export const CopyTimelineButton = ({
  episode,
  canCopy = () => true,
}: Props) => {
  const copyText = useCopyText();
  const copyTimeline = () => {
    if (canCopy()) {
      copyText(formatTimelineText(buildTimeline(episode)), 'Timeline copied');
    }
  };
  return (
    <AppButton
      label="Copy timeline"
      icon="content-copy"
      isLarge
      onPress={copyTimeline}
    />
  );
};
