import type { PostcodeLocation } from '@tickover/contracts/postcodes';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchPostcodeLocation(api: ApiClient, postcode: string): Promise<PostcodeLocation> {
  const response = await api.get<PostcodeLocation>(`/v1/postcodes/${postcode.replace(' ', '')}`);
  return response.data;
}
