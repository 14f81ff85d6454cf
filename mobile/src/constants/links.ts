export const LINKS = {
  vehicleTax: 'https://www.gov.uk/vehicle-tax',
  ulezCheck: 'https://tfl.gov.uk/modes/driving/check-your-vehicle/',
  soldVehicle: 'https://www.gov.uk/sold-bought-vehicle',
};
