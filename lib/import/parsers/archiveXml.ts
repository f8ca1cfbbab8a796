import { strFromU8, unzipSync } from 'fflate';

const XML_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Returns `bytes` as XML without the namespace prefixes of its elements, which some writers add. */
export function decodeXml(bytes: Uint8Array): string {
  return strFromU8(bytes).replace(/(<\/?)\w+:/g, '$1');
}

export function readArchiveEntry(bytes: Uint8Array, path: string): Uint8Array | undefined {
  const [entry] = Object.values(
    unzipSync(bytes, { filter: ({ name }) => name.toLowerCase() === path.toLowerCase() }),
  );
  return entry;
}

/** Resolves entities, and the "_x000D_" by which a spreadsheet writes a control character. */
export function unescapeXml(text: string): string {
  return text
    .replace(/&(?:#(x?[\da-f]+)|(\w+));/gi, (entity, code?: string, name?: string) =>
      code ? String.fromCodePoint(Number(`0${code}`)) : (XML_ENTITIES[name ?? ''] ?? entity),
    )
    .replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Returns the attributes of each `name` element of `xml`, without their namespace prefixes. */
export function listElements(xml: string, name: string): Partial<Record<string, string>>[] {
  return [...xml.matchAll(new RegExp(`<${name}(\\s(?:[^>"]|"[^"]*")*)?/?>`, 'g'))].map(
    ([, attributes = '']) =>
      Object.fromEntries(
        [...attributes.matchAll(/(\w+)=(["'])(.*?)\2/g)].map(([, key, , value]) => [key, unescapeXml(value)]),
      ),
  );
}
