import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { traitsOf } from '@coach/core/catalogue/traits';
import type { Video } from '@coach/core/catalogue/video';
import type { Shortlist } from '@coach/core/plan/shortlist';
import type { Trainee } from '@coach/core/profile/profile';
import type { ChatMessage } from './chat';

const INSTRUCTIONS = `You coach a woman who works out at home. Her four-week calendar is fixed.
Choose one workout for each day, from the ids listed for that day.
- Never use a workout twice in one week, and repeat few in all.
- Let effort rise gently from week 1 to week 4.
- Use one strength workout in both week 1 and week 4, so that she feels her progress.
- For endurance prefer steady cardio. For weight loss prefer intervals.
- From the age of 60 prefer workouts that train balance and have no jumps.
Answer with one JSON object and nothing else. Its keys are the days and its values are the ids.`;

export const dayName = ({ week, dayIndex }: Shortlist): string => `week${week}_day${dayIndex + 1}`;
export const idsOf = ({ videos }: Shortlist): string[] => videos.map(({ id }) => id);

function describe(video: Video, catalogue: Catalogue): string {
  const { regions, cardioStyle, highImpact, balance, effort } = traitsOf(video, catalogue.moveById);
  const facts = [
    video.category,
    cardioStyle ?? regions.join('+'),
    `${Math.round(video.durationSec / 60)} min`,
    `effort ${effort}`,
    highImpact && 'jumps',
    balance && 'balance',
  ];
  return `${video.id}: ${facts.filter(Boolean).join(', ')}`;
}

/** All that the model is told. The choices are spelt out, as some servers never show it the schema. */
export function promptFor(trainee: Trainee, days: Shortlist[], catalogue: Catalogue): ChatMessage[] {
  const { age, fitnessLevel, goal, daysPerWeek, minutesPerSession } = trainee;
  const workouts = new Set(days.flatMap(({ videos }) => videos));
  const lines = [
    JSON.stringify({ age, fitnessLevel, goal, daysPerWeek, minutesPerSession }),
    'Workouts:',
    ...[...workouts].map((video) => describe(video, catalogue)),
    'Days:',
    ...days.map((day) => `${dayName(day)}: ${idsOf(day).join(' ')}`),
  ];
  return [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: lines.join('\n') },
  ];
}

/** Only objects and enums, which every server's constrained decoding really enforces. */
export function answerSchemaFor(days: Shortlist[]): object {
  return {
    type: 'object',
    properties: Object.fromEntries(days.map((day) => [dayName(day), { type: 'string', enum: idsOf(day) }])),
    required: days.map(dayName),
    additionalProperties: false,
  };
}
