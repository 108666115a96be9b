import { splitTextBlocks } from '@/utils/text/splitTextBlocks';

const PARAGRAPH = 'word '.repeat(120).trim();
const LONG_WORD = 'a'.repeat(600);

test.each([
  ['short text is one block', 'First\n\nSecond', ['First\n\nSecond']],
  ['a block ends at a line break', `${PARAGRAPH}\n${PARAGRAPH}`, [PARAGRAPH, PARAGRAPH]],
  [
    'an empty line starts the next block',
    `${PARAGRAPH}\n\n${PARAGRAPH}`,
    [PARAGRAPH, `\n${PARAGRAPH}`],
  ],
  ['a long line is split at a space', `${LONG_WORD} ${LONG_WORD}`, [`${LONG_WORD} `, LONG_WORD]],
  ['a surrogate pair is never split', `a${'🎸'.repeat(1_000)}`, [`a${'🎸'.repeat(999)}`, '🎸']],
])('%s', (_, text, expectedBlocks) => {
  expect(splitTextBlocks(text)).toEqual(expectedBlocks);
});
