export { VideoScreen as default } from '@/features/library/detail/video-screen';
