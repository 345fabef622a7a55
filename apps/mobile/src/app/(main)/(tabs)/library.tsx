export { LibraryScreen as default } from '@/features/library/browse/library-screen';
