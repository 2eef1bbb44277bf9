const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Lets an address or link that is longer than `maxWordLength` wrap between its parts. Text engines
 * treat it as one word, and otherwise break it at whichever letter reaches the edge.
 */
export function insertLineBreakPoints(text: string, maxWordLength: number): string {
  return text.replace(/\S+/g, word =>
    word.length > maxWordLength ? word.replace(/[@./_](?=\w)/g, `$&${ZERO_WIDTH_SPACE}`) : word,
  );
}
