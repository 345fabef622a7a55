export { HostScreen as default } from '@/features/live/invite/host-screen';
