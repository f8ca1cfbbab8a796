// What pdf.js needs and Hermes lacks. Import this module before `unpdf/pdfjs`.

type Predicate = (value: unknown) => boolean;

function defineMissingMembers(target: object, members: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in target)) Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

const iteratorPrototype: object = Object.getPrototypeOf(Object.getPrototypeOf([][Symbol.iterator]()));

function Iterator(): void {}
Iterator.prototype = iteratorPrototype;

defineMissingMembers(globalThis, { Iterator });

defineMissingMembers(iteratorPrototype, {
  filter(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).filter(predicate).values();
  },
  find(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).find(predicate);
  },
  some(this: Iterable<unknown>, predicate: Predicate) {
    return Array.from(this).some(predicate);
  },
});

defineMissingMembers(ArrayBuffer.prototype, {
  transferToFixedLength(this: ArrayBuffer, byteLength: number) {
    const bytes = new Uint8Array(byteLength);
    bytes.set(new Uint8Array(this).subarray(0, byteLength));
    return bytes.buffer;
  },
});

// pdf.js passes null as `options`, on which Expo's structuredClone throws.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);

export {};
