import fc from 'fast-check';

import { BYTES_PER_MB } from '../importLimits';
import { KmlParser } from './kmlParser';

const KML = `<?xml version="1.0"?><!-- exported --><kml:kml><Document><Folder><name>Oak &amp; beech &#351; <5 <![CDATA[<6]]></name>
<Placemark id="a&amp;b"><name><![CDATA[A &amp; ]] B]]>&nbsp;C & D</name>
<description>One<br>two <a href="https://example.com">link</a></description>
<gx:Track><when>2027-01-10</when><gx:coord>32.1 40.1 0</gx:coord><gx:coord>32,2 40,2 0</gx:coord></gx:Track>
</Placemark></Folder></Document></kml:kml>`;

function parseChunks(chunks) {
  const parser = new KmlParser();
  const events = chunks.flatMap((chunk) => parser.parseChunk(chunk));
  parser.assertComplete();
  return events;
}

function listElements(kml) {
  return parseChunks([kml]).flatMap(({ element }) => element ?? []);
}

test('the events do not depend on where the text is split', () => {
  const expected = parseChunks([KML]);

  fc.assert(
    fc.property(fc.array(fc.nat(KML.length), { maxLength: 80, size: 'max' }), (offsets) => {
      const ends = [...offsets.sort((first, second) => first - second), KML.length];
      const chunks = ends.map((end, index) => KML.slice(ends[index - 1] ?? 0, end));
      expect(parseChunks(chunks)).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('entities are decoded outside CDATA only', () => {
  expect(listElements(KML)[1].children[0].text).toBe('A &amp; ]] B\u00a0C & D');
});

test('markup in a description is kept as HTML', () => {
  expect(listElements(KML)[1].children[1].text).toBe(
    'One<br>two <a href="https://example.com">link</a>',
  );
});

test('a track keeps only its positions', () => {
  expect(listElements(KML)[1].children[2]).toMatchObject({
    text: ' 32.1,40.1,0 32.2,40.2,0',
    children: [],
  });
});

test('a placemark without an end tag does not absorb the next one', () => {
  const kml = '<kml><Placemark><name>A</name><Placemark><name>B</name></Placemark></kml>';

  expect(listElements(kml).map(({ children }) => children.length)).toEqual([1, 1]);
});

test('entities that a DOCTYPE declares are not expanded', () => {
  const kml = '<!DOCTYPE kml [<!ENTITY big "text">]><kml><name>&big;</name></kml>';

  expect(listElements(kml)[0].text).toBe('&big;');
});

test('junk after the root element is ignored', () => {
  expect(listElements('<kml><name>A</name></kml>\0\0<kml>')).toHaveLength(1);
});

test('a placemark too large for memory is rejected before its end', () => {
  const chunks = ['<kml><Placemark><description>', ...Array(25).fill('x'.repeat(BYTES_PER_MB))];

  expect(() => parseChunks(chunks)).toThrow('One shape in this file is too large');
});

test.each(['DBH <20', 'slope <= 5', '<![CDATA[DBH <20]]>'])('the "<" of %s is text', (text) => {
  const [{ children }] = listElements(
    `<kml><Placemark><name>${text}</name><Point/></Placemark></kml>`,
  );

  expect(children).toMatchObject([
    { text: text.replace(/<!\[CDATA\[|]]>/g, '') },
    { name: 'Point' },
  ]);
});

test('a placemark that a tour changes is not a feature', () => {
  const kml = '<kml><gx:Tour><Update><Change><Placemark/></Change></Update></gx:Tour></kml>';

  expect(listElements(kml).map(({ name }) => name)).toEqual(['Tour']);
});

test.each(['name', 'description'])(
  'a %s without an end tag does not absorb a placemark',
  (name) => {
    const kml = `<kml><Folder><${name}>Stands<Placemark/></Folder></kml>`;

    expect(listElements(kml).map((element) => element.name)).toEqual(['Placemark', name]);
  },
);
