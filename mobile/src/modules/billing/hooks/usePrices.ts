import { useQuery } from '@tanstack/react-query';
import { CATALOGUE, type ProductCode } from '@tickover/contracts/billing';
import { formatPounds } from '@tickover/contracts/common';

import { useServices } from '../../../services/ServicesContext';

const PRODUCT_IDS = Object.values(CATALOGUE).map(({ productId }) => productId);

/** `getPrice` returns the store's price, or the list price until the store has answered once. */
export function usePrices() {
  const { billing } = useServices();
  const { data: products } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.listProducts(PRODUCT_IDS),
  });

  function getPrice(code: ProductCode): string {
    const { productId, priceGbpPence } = CATALOGUE[code];
    const storeProduct = products?.find((product) => product.productId === productId);
    return storeProduct?.displayPrice ?? formatPounds(priceGbpPence);
  }

  return { getPrice };
}
