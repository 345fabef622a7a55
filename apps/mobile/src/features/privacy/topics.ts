import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users-round';
import type { Glyph } from '@/ui/icon';

export interface Topic {
  title: string;
  icon: Glyph;
  paragraphs: string[];
}

/** docs/privacy.md names the code behind each of these promises. */
export const TOPICS: Topic[] = [
  {
    title: 'What stays on this device',
    icon: Smartphone,
    paragraphs: [
      'Your profile, health answers, equipment, plans, workouts, notes, favourites and reminders are stored here. The server has no copy.',
      'If your phone backs up to iCloud or Google, they are part of that backup. A file from Back up holds them too, and goes only where you send it.',
    ],
  },
  {
    title: 'What the server sees',
    icon: Server,
    paragraphs: [
      'To make a plan, I send your age, level, goal, schedule and start date, without your name or account. The server doesn’t keep them. It may ask a language model to choose the workouts, and that sees no more about you than this.',
      'Everyone downloads the same moves in the same order, and your workouts are put together here. The server learns which video you chose only when you train live, or stream or download a filmed one.',
      'Like any website, the server sees your internet address. It uses it only to limit repeated tries, and stores it only in scrambled form, for about an hour.',
    ],
  },
  {
    title: 'Training with a friend',
    icon: Users,
    paragraphs: [
      'Only this needs an account. The server keeps your e-mail address, and passes it to a mail service only to send your sign-in codes.',
      'A session holds the workout, the names you both chose, your place in it and your tap counts. It is deleted when the host ends it, or after about six hours.',
      'The server remembers your partners’ names, and when you last met, until one of you removes the other.',
      'Your friend sees which workout you chose, your name, status, count and reactions. She never sees your e-mail address, your health answers or the moves I swapped for you. If a workout’s title could tell her something about your health, I ask you first.',
    ],
  },
  {
    title: 'Camera, voice and reminders',
    icon: Camera,
    paragraphs: [
      'The camera only reads an invite’s QR code, and no picture is saved or sent. I never use the microphone, your location or your contacts.',
      'Your device schedules reminders by itself. It also speaks the cues, and some devices use an online voice for that. Muting the voice stops it.',
    ],
  },
  {
    title: 'If something goes wrong',
    icon: Bug,
    paragraphs: [
      'The app may send a crash report to Sentry, a service that collects them. It says what kind of error happened, when, where in the app’s code, and on which version of the app and system. It holds nothing that you entered, and no identifier for you or your device. Sentry does see the internet address that it came from.',
    ],
  },
  {
    title: 'Deleting your data',
    icon: Trash,
    paragraphs: [
      '“Delete all my data” in Settings removes everything from this device, even offline.',
      '“Delete account” removes your e-mail address, sessions and partners from the server at once. You can do it on this page, in any browser, without the app: sign in below, then choose “Delete account”.',
    ],
  },
];
