import { JSONParser, TokenType } from '@streamparser/json';
import { TransferError } from '../errors';
import {
  FORMAT_VERSION,
  MAX_NESTING_DEPTH,
  MAX_RECORD_COUNT,
  MAX_VALUE_BYTES,
  SECTIONS,
} from '../format';

export const PARSER_OPTIONS = {
  paths: ['$.formatVersion', '$.exportedAt', ...SECTIONS.map((section) => `$.${section}.*`)],
  keepStack: false,
  stringBufferSize: 65_536,
};

// A record of millions of empty objects would exhaust the memory before it reached its byte limit.
const MAX_RECORD_TOKEN_COUNT = 1_000_000;

function assertLimit(name, value, limit) {
  if (value > limit) {
    throw new TransferError('tooLarge', `${name} must be at most ${limit}, got ${value}`);
  }
}

/** Parses an export file chunk by chunk, and enforces the format's version and limits. */
export class RecordParser {
  /** The file's `formatVersion` and `exportedAt`, once they are read. */
  header = {};

  jsonParser = new JSONParser(PARSER_OPTIONS);
  entries = [];
  foundSections = new Set();
  byteCount = 0;
  recordCount = 0;

  // The position in the document: the key of each open container, and the value being read.
  openKeys = [];
  lastString = null;
  sectionDepth = Infinity;
  valueOffset = 0;
  valueTokenCount = 0;

  constructor() {
    this.jsonParser.onToken = (token) => this.handleToken(token);
    this.jsonParser.onValue = (element) => this.handleValue(element);
  }

  /** Returns `{ section, record }` for each record that ends in `bytes`, not yet validated. */
  parseChunk(bytes) {
    try {
      this.jsonParser.write(bytes);
    } catch (error) {
      if (error instanceof TransferError) throw error;
      throw this.createSyntaxError(error.message);
    }
    this.byteCount += bytes.length;
    assertLimit('valueBytes', this.byteCount - this.valueOffset, MAX_VALUE_BYTES);
    return this.entries.splice(0);
  }

  /** Call after the last chunk. */
  assertComplete() {
    if (!this.jsonParser.isEnded) {
      throw new TransferError('incomplete', `JSON ends early, byteCount=${this.byteCount}`);
    }
    if (this.header.formatVersion !== FORMAT_VERSION) {
      throw new TransferError('notSpadtag', `formatVersion must be ${FORMAT_VERSION}`);
    }
    const missingSection = SECTIONS.find((section) => !this.foundSections.has(section));
    if (missingSection) throw this.createSyntaxError(`${missingSection} must be an array`);
  }

  createSyntaxError(message) {
    return new TransferError(this.foundSections.size > 0 ? 'incomplete' : 'notSpadtag', message);
  }

  handleToken({ token, value, offset }) {
    assertLimit('valueBytes', offset - this.valueOffset, MAX_VALUE_BYTES);
    const isInsideRecord = this.openKeys.length > this.sectionDepth;
    if (isInsideRecord) {
      this.valueTokenCount += 1;
      assertLimit('valueTokenCount', this.valueTokenCount, MAX_RECORD_TOKEN_COUNT);
    } else {
      this.valueOffset = offset;
      this.valueTokenCount = 0;
    }

    if (token === TokenType.STRING) this.lastString = value;
    else if (value === '{' || value === '[') this.openContainer({ isArray: value === '[' });
    else if (value === '}' || value === ']') this.closeContainer();
  }

  openContainer({ isArray }) {
    const depth = this.openKeys.push(this.lastString);
    assertLimit('depth', depth, MAX_NESTING_DEPTH);
    if (!isArray) return;

    const path = this.openKeys.slice(1).join('.');
    if (SECTIONS.includes(path)) {
      this.foundSections.add(path);
      this.sectionDepth = depth;
    }
  }

  closeContainer() {
    if (this.openKeys.length === this.sectionDepth) this.sectionDepth = Infinity;
    this.openKeys.pop();
  }

  handleValue({ key, value, stack }) {
    if (stack.length === 1) {
      this.header[key] = value;
      if (key === 'formatVersion' && Number.isInteger(value) && value > FORMAT_VERSION) {
        throw new TransferError('newerVersion', `formatVersion=${value}`);
      }
    } else if (stack.length === this.sectionDepth) {
      this.recordCount += 1;
      assertLimit('recordCount', this.recordCount, MAX_RECORD_COUNT);
      this.entries.push({ section: this.openKeys.slice(1).join('.'), record: value });
    }
  }
}
