import { ShopScreen } from './ShopScreen';

export const shopScreens = { Shop: ShopScreen };
