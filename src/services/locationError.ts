export type LocationFailure = 'denied' | 'permanentlyDenied' | 'servicesOff' | 'timeout';

export class LocationError extends Error {
  readonly reason: LocationFailure;

  constructor(reason: LocationFailure) {
    super(`Position request failed with reason=${reason}`);
    this.reason = reason;
  }
}
