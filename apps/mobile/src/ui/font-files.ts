export { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
export { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
export { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
export { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
