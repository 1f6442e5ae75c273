/** Input that the app declines. `code` is the key of its message, which `details` fills in. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** Throws the refusal for a field's fault, if it has one. */
export function refuseFault(field, fault) {
  if (fault) throw new Refusal(`${field}.${fault}`);
}
