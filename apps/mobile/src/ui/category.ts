import type { Category } from '@coach/core/catalogue/terms';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { Glyph } from './icon';
import type { ColorName } from './tokens';

interface CategoryLook {
  label: string;
  icon: Glyph;
  tint: ColorName;
  ink: ColorName;
}

export const CATEGORY_LOOK: Record<Category, CategoryLook> = {
  cardio: { label: 'Cardio', icon: HeartPulse, tint: 'cardioTint', ink: 'cardioInk' },
  strength: { label: 'Strength', icon: Dumbbell, tint: 'strengthTint', ink: 'strengthInk' },
  yoga: { label: 'Yoga', icon: Sunrise, tint: 'yogaTint', ink: 'yogaInk' },
  stretching: { label: 'Stretching', icon: MoveDiagonal, tint: 'stretchingTint', ink: 'stretchingInk' },
};
