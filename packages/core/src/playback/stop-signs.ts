import type { Limit } from '../profile/fit';

interface StopSigns {
  title: string;
  signs: string[];
  advice: string;
}

const FOR_EVERYONE: StopSigns = {
  title: 'For everyone',
  signs: [
    'Pain, pressure or tightness in your chest, jaw or arm',
    'Feeling dizzy, faint or sick',
    'Breathlessness that does not ease when you rest',
    'A racing or uneven heartbeat',
    'Sharp or sudden pain anywhere',
  ],
  advice:
    'Stop and rest. Call emergency services for chest pain, fainting or trouble breathing, and see a doctor about anything that does not pass.',
};

const FOR_HER_LIMIT: Partial<Record<Limit, StopSigns>> = {
  pregnant: {
    title: 'In pregnancy',
    signs: [
      'Bleeding, or fluid leaking from your vagina',
      'Regular painful contractions, or pain in your belly',
      'A headache, or changes to your sight',
      'Pain or swelling in a calf',
      'Weakness that affects your balance',
      'Your baby moving less than usual',
    ],
    advice: 'Stop, and call your doctor or midwife straight away.',
  },
  postpartum: {
    title: 'After giving birth',
    signs: [
      'Bleeding that gets heavier or starts again',
      'Pain in your belly or pelvis, or at a scar or stitches',
      'Heaviness or dragging in your pelvis, or leaking urine',
      'A ridge or bulge down the middle of your belly',
      'Pain or swelling in a calf, or a severe headache',
    ],
    advice:
      'Stop, and check with your doctor or midwife before you train again. Heavy bleeding, a painful calf or a severe headache needs care straight away.',
  },
};

/** The signs to stop exercising that apply to her. */
export function stopSignsFor(limits: readonly Limit[]): StopSigns[] {
  return [FOR_EVERYONE, ...limits.flatMap((limit) => FOR_HER_LIMIT[limit] ?? [])];
}
