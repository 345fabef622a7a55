export { FriendScreen as default } from '@/features/live/invite/friend-screen';
