import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { OsmElement } from '../osm/readExtract';

const ELEMENTS_PER_BLOCK = 8000;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

/** The bytes of an .osm.pbf file. Field numbers are those of OpenStreetMap's osmformat.proto and fileformat.proto. */
export function encodeOsmFile(elements: readonly OsmElement[]): Buffer {
  const blocks = [
    block(
      'OSMHeader',
      message((header) => header.writeStringField(4, 'OsmSchema-V0.6')),
    ),
  ];
  for (let first = 0; first < elements.length; first += ELEMENTS_PER_BLOCK) {
    blocks.push(block('OSMData', encodeElements(elements.slice(first, first + ELEMENTS_PER_BLOCK))));
  }
  return Buffer.concat(blocks);
}

function message(write: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

function block(type: string, content: Uint8Array): Buffer {
  const blob = message((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = message((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function encodeElements(elements: readonly OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const idOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const groups = elements.map((element) =>
    message((group) => group.writeBytesField(GROUP_FIELDS[element.type], encodeElement(element, idOf))),
  );
  const table = message((writer) => strings.forEach((_, text) => writer.writeStringField(1, text)));
  return message((writer) => {
    writer.writeBytesField(1, table);
    for (const group of groups) writer.writeBytesField(2, group);
  });
}

function encodeElement(element: OsmElement, idOf: (text: string) => number): Uint8Array {
  const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));
  const tags = Object.entries(element.tags ?? {});
  return message((writer) => {
    writer.writePackedVarint(
      2,
      tags.map(([key]) => idOf(key)),
    );
    writer.writePackedVarint(
      3,
      tags.map(([, value]) => idOf(value!)),
    );
    if (element.type === 'node') {
      writer.writeSVarintField(1, element.id);
      writer.writeSVarintField(8, Math.round(element.lat * 1e7));
      writer.writeSVarintField(9, Math.round(element.lon * 1e7));
      return;
    }
    writer.writeVarintField(1, element.id);
    if (element.type === 'way') return writer.writePackedSVarint(8, deltas(element.refs));
    writer.writePackedVarint(
      8,
      element.members.map(({ role }) => idOf(role)),
    );
    writer.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
    writer.writePackedVarint(
      10,
      element.members.map(({ type }) => MEMBER_TYPES[type]),
    );
  });
}
