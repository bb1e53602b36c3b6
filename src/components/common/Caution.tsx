import { keepUnitsAttached, NO_BREAK_SPACE } from '../../shared/utils/text';
import { AppText } from './AppText';
import { Notice } from './Notice';

const PROHIBITION_PATTERN = /^(Never|Do not|IV only)\b/;

/** A line that starts with the drug of "no carboprost" reads as an order to give it. */
const keepNegationsAttached = (text: string): string =>
  text.replace(/\b(no|not|never) /gi, `$1${NO_BREAK_SPACE}`);

/** A clinical caution, word for word, with each prohibition in bold. */
export const Caution = ({ text }: { text: string }) => {
  const sentences =
    keepNegationsAttached(keepUnitsAttached(text)).match(/.+?(\. |$)/g) ?? [];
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
