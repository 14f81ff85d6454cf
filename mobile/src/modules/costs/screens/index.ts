import { CostsScreen } from './CostsScreen';

export const costScreens = { Costs: CostsScreen };
