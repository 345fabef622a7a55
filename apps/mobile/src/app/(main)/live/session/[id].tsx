export { SessionScreen as default } from '@/features/live/session/session-screen';
