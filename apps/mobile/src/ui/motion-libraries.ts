// Everything that brings in Reanimated, a quarter of the app's code. Reach it through `useMotionLibraries`.
// It is one module because Expo moves whatever two lazy modules share back into the first download.
export { curveLinear } from 'd3-shape';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
export { LineChart, LineChartDimensionsContext } from 'react-native-wagmi-charts';
