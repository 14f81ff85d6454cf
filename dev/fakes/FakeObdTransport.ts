export class FakeObdTransport {}
