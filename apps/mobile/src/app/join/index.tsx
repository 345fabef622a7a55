export { JoinScreen as default } from '@/features/live/invite/join-screen';
