import { importTestDocument } from '@dev/testing/importTestLayer';
import { buildExtendedData, buildPlacemark, POINT } from '@dev/testing/kmlBuilders';

const buildDescription = (html) => `<description><![CDATA[${html}]]></description>`;

async function importDetails(body, schema = '') {
  const { features, noticeCounts } = await importTestDocument(
    schema + buildPlacemark('112', body + POINT),
  );
  const { name, attributes, description } = features[0];
  return {
    name,
    rows: attributes.map(({ name, value }) => `${name}=${value}`),
    description,
    noticeCounts,
  };
}

test('attributes keep their order and their leading zeros', async () => {
  const data = '<Data name="2027"><value>007</value></Data><Data name="1"><value>B</value></Data>';

  expect((await importDetails(`<ExtendedData>${data}</ExtendedData>`)).rows).toEqual([
    '2027=007',
    '1=B',
  ]);
});

test('an attribute called "name" does not replace the name', async () => {
  expect(await importDetails(buildExtendedData({ name: 'Other' }))).toMatchObject({
    name: '112',
    rows: ['name=Other'],
  });
});

test('schema data is listed under its display names', async () => {
  const schema =
    '<Schema id="stands"><SimpleField name="AGE"><displayName>&lt;b&gt;Age class&lt;/b&gt;</displayName></SimpleField></Schema>';
  const data = '<SchemaData schemaUrl="#stands"><SimpleData name="AGE">V</SimpleData></SchemaData>';

  expect((await importDetails(`<ExtendedData>${data}</ExtendedData>`, schema)).rows).toEqual([
    'Age class=V',
  ]);
});

test("elements of an exporter's own namespace are attributes, whatever their name", async () => {
  const data = '<x:species>Beech</x:species><x:Folder>B-7</x:Folder>';

  expect((await importDetails(`<ExtendedData>${data}</ExtendedData>`)).rows).toEqual([
    'species=Beech',
    'Folder=B-7',
  ]);
});

test.each([
  [
    'a table with a header',
    '<table><tr><th>Field</th><th>Value</th></tr><tr><td>A</td><td>1</td></tr><tr><td>B</td><td>2</td></tr></table>',
  ],
  ['row headers without end tags', '<TABLE><TR><TH>A:<TD>1<TR><TH>B:<TD><B>2</B></TABLE>'],
  ['a table of only header cells', '<table><tr><th>A<th>1<tr><th>B<th>2</table>'],
  ['"name: value" lines', 'A: 1<br>B: 2'],
  ['"name = value" lines', '<B>A</B> = 1<BR><B>B</B> = 2'],
  ['a list', '<ul><li><strong>A:</strong> 1</li><li><strong>B:</strong> 2</li></ul>'],
])('%s in a description becomes attributes', async (_, html) => {
  expect(await importDetails(buildDescription(html))).toMatchObject({
    rows: ['A=1', 'B=2'],
    description: '',
  });
});

test('a row of names above one row of values becomes attributes', async () => {
  const html = '<table><tr><th>A<th>B<th>C<tr><td>1<td>2<td>3</table>';

  expect((await importDetails(buildDescription(html))).rows).toEqual(['A=1', 'B=2', 'C=3']);
});

test('a wider table stays as lines of text', async () => {
  const html = '<table><tr><td>Pine<td>30<td>12<tr><td>Fir<td>34<td>7</table>';

  expect((await importDetails(buildDescription(html))).description).toBe(
    'Pine · 30 · 12\nFir · 34 · 7',
  );
});

test('attributes that the description repeats are listed once', async () => {
  const body = buildDescription('A: 1<br>B: 2') + buildExtendedData({ A: '1', B: '2' });

  expect((await importDetails(body)).rows).toEqual(['A=1', 'B=2']);
});

test('a description becomes plain text, with the addresses of its links', async () => {
  const html =
    '<style>p{}</style><p>Trees <5 cm</p><script>run()</script><a href="https://example.com/a">Plan</a>';

  expect((await importDetails(buildDescription(html))).description).toBe(
    'Trees <5 cm\nPlan (https://example.com/a)',
  );
});

test('pictures in a description are reported', async () => {
  const { noticeCounts } = await importDetails(
    buildDescription('<img src="a.jpg"><img src="b.jpg"/>'),
  );

  expect(noticeCounts).toEqual({ descriptionImage: 2 });
});

test('a very long description is cut and reported', async () => {
  const { description, noticeCounts } = await importDetails(buildDescription('x'.repeat(30_000)));

  expect([description.length, noticeCounts]).toEqual([20_000, { longDescription: 1 }]);
});

test.each(['<b>112</b>', '<![CDATA[<b>112</b>]]>', '\n  112\n'])(
  'the name %j reads 112',
  async (name) => {
    expect((await importTestDocument(buildPlacemark(name))).features[0].name).toBe('112');
  },
);

test('a name keeps the text around and inside its markup', async () => {
  const { features } = await importTestDocument(buildPlacemark('Stand <b>112</b><br>north'));

  expect(features[0].name).toBe('Stand 112 north');
});

test.each(['Oak<br/>Beech', '<![CDATA[<b>Oak</b><br>Beech]]>'])(
  'the value %s becomes plain text',
  async (value) => {
    expect((await importDetails(buildExtendedData({ Trees: value }))).rows).toEqual([
      'Trees=Oak Beech',
    ]);
  },
);

test('pictures in a value are reported', async () => {
  const data = buildExtendedData({ Photos: '<![CDATA[<img src="images/a.jpg" />]]>' });

  expect((await importDetails(data)).noticeCounts).toEqual({ descriptionImage: 1 });
});

test('the fields of a KML 2.0 schema are attributes', async () => {
  const schema = '<Schema name="S_stands" parent="Placemark"><SimpleField name="NAME"/></Schema>';

  const { features } = await importTestDocument(
    `${schema}<S_stands><NAME>Oak</NAME>${POINT}</S_stands>`,
  );

  expect(features[0].attributes).toEqual([{ name: 'NAME', value: 'Oak' }]);
});
