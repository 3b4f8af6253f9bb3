import { ErrorBody } from '@multitool/contract';

/** The backend understood a request and said no. Anything else that goes wrong may pass. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly reason: ErrorBody['error'];

  constructor(reason: ErrorBody['error']) {
    super(reason.code);
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, code: ErrorBody['error']['code']): boolean {
  return error instanceof Refusal && error.reason.code === code;
}

/** Throws unless the response is a success. A proxy's or a Wi-Fi portal's page is no refusal of ours. */
export function checkResponse(status: number, body: string): void {
  if (status < 400) return;
  if (status >= 500) throw new Error(`The backend answered with status ${status}`);
  throw new Refusal(ErrorBody.parse(JSON.parse(body)).error);
}
