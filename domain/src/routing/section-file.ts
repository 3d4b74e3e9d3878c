// The container of a walking graph, in little-endian 32-bit words: signature, format version and
// checksum, then for each section its length in bytes and its content, padded to a whole word.

/** "LKWG" in ASCII. */
const SIGNATURE = 0x47574b4c;
const WORD_BYTES = 4;
const HEADER_WORD_COUNT = 3;
const FNV_PRIME = 16_777_619;

/** Includes the word that holds the length. */
function countSectionWords(byteLength: number): number {
  return 1 + Math.ceil(byteLength / WORD_BYTES);
}

function computeChecksum(words: Uint32Array): number {
  const wordCount = words.length;
  let checksum = wordCount;
  for (let index = HEADER_WORD_COUNT; index < wordCount; index++) {
    checksum = Math.imul(checksum ^ words[index], FNV_PRIME);
  }
  return checksum >>> 0;
}

export function packSections(version: number, sections: ArrayBufferView[]): Uint8Array {
  const wordCount = sections.reduce(
    (count, { byteLength }) => count + countSectionWords(byteLength),
    HEADER_WORD_COUNT,
  );
  const words = new Uint32Array(wordCount);
  const bytes = new Uint8Array(words.buffer);
  let index = HEADER_WORD_COUNT;
  for (const { buffer, byteOffset, byteLength } of sections) {
    words[index] = byteLength;
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), (index + 1) * WORD_BYTES);
    index += countSectionWords(byteLength);
  }
  words.set([SIGNATURE, version, computeChecksum(words)]);
  return bytes;
}

function validateHeader(expectedVersion: number, words: Uint32Array): void {
  const [signature, version, checksum] = words;
  if (signature !== SIGNATURE) {
    throw new Error('The data is not a walking graph: its signature is missing.');
  }
  if (version !== expectedVersion) {
    throw new Error(
      `The walking graph has format version ${version}; expected ${expectedVersion}.`,
    );
  }
  if (checksum !== computeChecksum(words)) {
    throw new Error('The walking graph is corrupt: its checksum does not match its content.');
  }
}

export function unpackSections(expectedVersion: number, bytes: Uint8Array): ArrayBuffer[] {
  // `bytes` may start at any offset of its buffer; the copy is word-aligned.
  const { buffer } = new Uint8Array(bytes);
  const words = new Uint32Array(buffer, 0, Math.floor(buffer.byteLength / WORD_BYTES));
  validateHeader(expectedVersion, words);

  const sections: ArrayBuffer[] = [];
  let index = HEADER_WORD_COUNT;
  while (index < words.length) {
    const byteOffset = (index + 1) * WORD_BYTES;
    sections.push(buffer.slice(byteOffset, byteOffset + words[index]));
    index += countSectionWords(words[index]);
  }
  return sections;
}
