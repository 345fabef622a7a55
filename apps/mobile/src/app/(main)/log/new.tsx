export { NewLogScreen as default } from '@/features/progress/new-log-screen';
