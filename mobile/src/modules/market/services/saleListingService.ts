import type { Page } from '@tickover/contracts/common';
import type { StoredFile } from '@tickover/contracts/files';
import type { RequestedListingState, SaleListing, SaleListingRequest } from '@tickover/contracts/market';

import type { FileStore } from '../../../services/device/fileStore';
import type { ApiClient } from '../../../services/http/apiClient';
import { uploadFile } from '../../files/services/fileService';

export async function fetchSaleListings(api: ApiClient): Promise<SaleListing[]> {
  const response = await api.get<Page<SaleListing>>('/v1/sale-listings');
  return response.data.items;
}

async function putSaleListing(
  api: ApiClient,
  vehicleId: string,
  request: SaleListingRequest,
): Promise<SaleListing> {
  const response = await api.put<SaleListing>(`/v1/vehicles/${vehicleId}/listing`, request);
  return response.data;
}

export interface SaleListingChanges {
  request: SaleListingRequest;
  addedFiles: StoredFile[];
}

/** Every step is idempotent, so a save that failed part-way can be repeated. */
export async function saveSaleListing(
  api: ApiClient,
  fileStore: FileStore,
  vehicleId: string,
  { request, addedFiles }: SaleListingChanges,
): Promise<SaleListing> {
  // The first request creates the photos' parent and deletes the removed ones; the last sets their order.
  const listing = await putSaleListing(api, vehicleId, request);
  if (addedFiles.length === 0) return listing;

  for (const file of addedFiles) {
    await uploadFile(api, fileStore, { url: `/v1/vehicles/${vehicleId}/listing/photos/${file.id}`, file });
  }
  return putSaleListing(api, vehicleId, request);
}

export async function setSaleListingState(
  api: ApiClient,
  vehicleId: string,
  state: RequestedListingState,
): Promise<SaleListing> {
  const response = await api.put<SaleListing>(`/v1/vehicles/${vehicleId}/listing/state`, { state });
  return response.data;
}
