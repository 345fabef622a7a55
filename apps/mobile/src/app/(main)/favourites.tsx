export { FavouritesScreen as default } from '@/features/library/favourites/favourites-screen';
