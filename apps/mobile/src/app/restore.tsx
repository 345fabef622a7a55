export { RestoreScreen as default } from '@/features/settings/restore-screen';
