import type { TokenStore } from '@tickover/mobile/src/services/device/tokenStore';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async saveToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
