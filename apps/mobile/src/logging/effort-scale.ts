/** Perceived effort from 1 to 10, each with the talk test that helps her place it. */
export const EFFORT_SCALE = [
  { word: 'Very easy', test: 'you hardly noticed it' },
  { word: 'Easy', test: 'you could keep going all day' },
  { word: 'Light', test: 'you could sing along' },
  { word: 'Steady', test: 'you could chat with ease' },
  { word: 'Moderate', test: 'you could talk, but not sing' },
  { word: 'Working', test: 'talking took a little effort' },
  { word: 'Hard', test: 'you could talk in short sentences' },
  { word: 'Tough', test: 'you could say a few words' },
  { word: 'Very hard', test: 'you could barely speak' },
  { word: 'All out', test: 'you had nothing left' },
].map((step, index) => ({ effort: index + 1, ...step }));
