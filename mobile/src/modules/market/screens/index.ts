import { EnquiryScreen } from './EnquiryScreen';
import { ListingFiltersScreen } from './ListingFiltersScreen';
import { ListingFormScreen } from './ListingFormScreen';
import { ListingPreviewScreen } from './ListingPreviewScreen';
import { ListingScreen } from './ListingScreen';
import { SavedListingsScreen } from './SavedListingsScreen';
import { SellVehicleScreen } from './SellVehicleScreen';
import { SoldVehicleScreen } from './SoldVehicleScreen';

export const marketScreens = {
  ListingFilters: ListingFiltersScreen,
  SavedListings: SavedListingsScreen,
  Listing: ListingScreen,
  Enquiry: EnquiryScreen,
  SellVehicle: SellVehicleScreen,
  ListingForm: ListingFormScreen,
  ListingPreview: ListingPreviewScreen,
  SoldVehicle: SoldVehicleScreen,
};
