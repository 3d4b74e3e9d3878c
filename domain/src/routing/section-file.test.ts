import { expect, it } from 'vitest';
import { packSections, unpackSections } from './section-file';

const SECTIONS = [Uint8Array.of(1, 2, 3), new Uint16Array(), Float64Array.of(0.5)];

it('restores each section from bytes at an unaligned offset', () => {
  const bytes = Uint8Array.of(0, ...packSections(1, SECTIONS)).subarray(1);

  expect(unpackSections(1, bytes)).toStrictEqual(SECTIONS.map(({ buffer }) => buffer));
});

it.each(['', '<!doctype html>'])('rejects the text "%s"', (text) => {
  expect(() => unpackSections(1, new TextEncoder().encode(text))).toThrow('not a walking graph');
});

it('rejects another format version', () => {
  expect(() => unpackSections(1, packSections(2, SECTIONS))).toThrow('version 2; expected 1');
});

it('rejects a truncated file', () => {
  expect(() => unpackSections(1, packSections(1, SECTIONS).slice(0, -1))).toThrow('corrupt');
});

it('rejects a file with a changed byte', () => {
  expect(() => unpackSections(1, packSections(1, SECTIONS).with(-1, 7))).toThrow('corrupt');
});
