export { LogScreen as default } from '@/features/progress/log-screen';
