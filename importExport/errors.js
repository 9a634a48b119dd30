/** An export or import that stopped for a cause that the interface explains by its `code`. */
export class TransferError extends Error {
  name = 'TransferError';

  /**
   * @param {'notSpadtag' | 'incomplete' | 'invalid' | 'newerVersion' | 'tooLarge' | 'noStorage' |
   *   'unavailable' | 'unexpected' | 'cancelled'} code
   */
  constructor(code, message) {
    super(`${code}: ${message}`);
    this.code = code;
  }
}

/** A record of the file's `section` violates `rule`, optionally in one `property`. */
export class InvalidRecordError extends TransferError {
  name = 'InvalidRecordError';

  constructor({ rule, section, record, property }) {
    super('invalid', `rule=${rule}, section=${section}, property=${property}`);
    Object.assign(this, { rule, section, record, property });
  }
}
