export { FitScreen as default } from '@/features/settings/fit-screen';
