import goal from '../../../assets/coach/goal.webp';
import welcome from '../../../assets/coach/welcome.webp';

interface Step {
  name: 'about' | 'goal' | 'schedule' | 'fit';
  title: string;
  lead: string;
  /** Bundled, because nothing has been downloaded when she first opens the app. */
  picture?: number;
}

export const STEPS: [Step, ...Step[]] = [
  {
    name: 'about',
    title: 'Hello, I’m your coach',
    lead: 'Tell me a little about you, and I’ll plan your first four weeks.',
    picture: welcome,
  },
  {
    name: 'goal',
    title: 'What’s your goal?',
    lead: 'It shapes your four weeks. Change it any time.',
    picture: goal,
  },
  {
    name: 'schedule',
    title: 'Shape your week',
    lead: 'Choose what you can keep up in a busy week.',
  },
  { name: 'fit', title: 'Make it fit', lead: 'I’ll choose moves that suit you and your home.' },
];
