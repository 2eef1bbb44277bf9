const ZERO_WIDTH_SPACE = '\u200B';
/** A word this short fits at every size, and may be a number such as $1,299.99. */
const MAX_UNBROKEN_LENGTH = 11;

/**
 * Lets an address or link that is longer than `maxWordLength` wrap between its parts. Text engines
 * treat it as one word, and otherwise break it at whichever letter reaches the edge.
 */
export function insertLineBreakPoints(text: string, maxWordLength: number): string {
  return text.replace(/\S+/g, word =>
    word.length > Math.max(maxWordLength, MAX_UNBROKEN_LENGTH)
      ? word.replace(/[@./_](?=\w)/g, `$&${ZERO_WIDTH_SPACE}`)
      : word,
  );
}
