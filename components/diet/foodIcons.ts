import type { IconName } from '@/components/ui/Icon';
import type { FoodTagId } from '@/domain/diet';

export const FOOD_ICONS: Record<FoodTagId, IconName> = {
  spicy: 'flame-outline',
  fried: 'fast-food-outline',
  takeout: 'bag-handle-outline',
  dairy: 'carton-outline',
  alcohol: 'wine-outline',
  caffeine: 'cafe-outline',
  sugary: 'ice-cream-outline',
  'red-meat': 'restaurant-outline',
  'high-fibre': 'nutrition-outline',
  'gluten-wheat': 'pizza-outline',
  'raw-vegetables': 'leaf-outline',
  'artificial-sweetener': 'flask-outline',
};
