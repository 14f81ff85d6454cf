export class FakeBilling {}
