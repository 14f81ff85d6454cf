import { FindGarageScreen } from './FindGarageScreen';
import { ProviderDetailScreen } from './ProviderDetailScreen';

export const providerScreens = { FindGarage: FindGarageScreen, ProviderDetail: ProviderDetailScreen };
