import { keepUnitsAttached } from '../../shared/utils/text';
import { AppText } from './AppText';
import { Notice } from './Notice';

const PROHIBITION_PATTERN = /^(Never|Do not|IV only)\b/;

/** A clinical caution, word for word, with each prohibition in bold. */
export const Caution = ({ text }: { text: string }) => {
  const sentences = keepUnitsAttached(text).match(/.+?(\. |$)/g) ?? [];
  return (
    <Notice
      message={sentences.map(sentence =>
        PROHIBITION_PATTERN.test(sentence) ? (
          <AppText key={sentence} variant="label" color="warning">
            {sentence}
          </AppText>
        ) : (
          sentence
        ),
      )}
    />
  );
};
