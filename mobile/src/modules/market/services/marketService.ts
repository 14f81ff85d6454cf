import type { Page } from '@tickover/contracts/common';
import type {
  EnquiryRequest,
  ListedMake,
  ListingCriteria,
  ListingDetail,
  ListingSearch,
  ListingSummary,
  ReportRequest,
} from '@tickover/contracts/market';

import type { ApiClient } from '../../../services/http/apiClient';

export async function searchListings(api: ApiClient, search: ListingSearch): Promise<Page<ListingSummary>> {
  const response = await api.get<Page<ListingSummary>>('/v1/listings', { params: search });
  return response.data;
}

export async function countListings(api: ApiClient, criteria: ListingCriteria): Promise<number> {
  const response = await api.get<{ count: number }>('/v1/listings/count', { params: criteria });
  return response.data.count;
}

export async function fetchListedMakes(api: ApiClient): Promise<ListedMake[]> {
  const response = await api.get<Page<ListedMake>>('/v1/listings/makes');
  return response.data.items;
}

export async function fetchListing(api: ApiClient, listingId: string): Promise<ListingDetail> {
  const response = await api.get<ListingDetail>(`/v1/listings/${listingId}`);
  return response.data;
}

export async function fetchSavedListings(api: ApiClient): Promise<ListingSummary[]> {
  const response = await api.get<Page<ListingSummary>>('/v1/saved-listings');
  return response.data.items;
}

export async function setListingSaved(api: ApiClient, listingId: string, isSaved: boolean): Promise<void> {
  const path = `/v1/saved-listings/${listingId}`;
  await (isSaved ? api.put(path, {}) : api.delete(path));
}

export async function sendEnquiry(api: ApiClient, listingId: string, enquiry: EnquiryRequest): Promise<void> {
  await api.post(`/v1/listings/${listingId}/enquiries`, enquiry);
}

export async function reportListing(api: ApiClient, listingId: string, report: ReportRequest): Promise<void> {
  await api.post(`/v1/listings/${listingId}/reports`, report);
}

export function getPhotoApiPath(listingId: string, fileId: string): string {
  return `/v1/listings/${listingId}/photos/${fileId}`;
}
