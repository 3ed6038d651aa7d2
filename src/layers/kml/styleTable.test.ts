import { importTestDocument } from '@dev/testing/importTestLayer';
import { buildPlacemark, LINE, POINT } from '@dev/testing/kmlBuilders';

const RED = 'ff0000ff';
const BLUE = 'ffff0000';

const buildLineStyle = (id, color) =>
  `<Style id="${id}"><LineStyle><color>${color}</color></LineStyle></Style>`;
const buildStyleMap = (id, normal) =>
  `<StyleMap id="${id}"><Pair><key>normal</key>${normal}</Pair></StyleMap>`;
const buildStyledLine = (id, inlineStyle = '') =>
  buildPlacemark('Road', `<styleUrl>#${id}</styleUrl>${inlineStyle}${LINE}`);

async function importStyles(body) {
  return (await importTestDocument(body)).features.map(({ style }) => style);
}

async function importInlineStyle(substyles) {
  return (await importStyles(buildPlacemark('A', `<Style>${substyles}</Style>${POINT}`)))[0];
}

test('colours, opacities and the width are converted', async () => {
  const style = await importInlineStyle(
    '<LineStyle><color> 800080FF </color><width>2.5</width></LineStyle><PolyStyle><color>#4000ff00</color></PolyStyle>',
  );

  expect(style).toEqual({
    stroke: '#ff8000',
    strokeOpacity: 0.5,
    strokeWidth: 2.5,
    fill: '#00ff00',
    fillOpacity: 0.25,
  });
});

test.each(['0', 'false'])('a fill of "%s" leaves only the outline', async (value) => {
  const style = await importInlineStyle(
    `<PolyStyle><color>${RED}</color><fill>${value}</fill></PolyStyle>`,
  );

  expect(style.fillOpacity).toBe(0);
});

test('switching the outline off does not make lines transparent', async () => {
  expect(await importInlineStyle('<PolyStyle><outline>0</outline></PolyStyle>')).toEqual({
    hasOutline: false,
  });
});

test('a malformed colour is left to the default', async () => {
  expect(await importInlineStyle('<LineStyle><color>greenish</color></LineStyle>')).toEqual({});
});

test('a standard pin gives its colour to the point', async () => {
  const icon =
    '<Icon><href>http://maps.google.com/mapfiles/kml/pushpin/ylw-pushpin.png</href></Icon>';

  expect(await importInlineStyle(`<IconStyle>${icon}</IconStyle>`)).toEqual({
    pointColor: '#ffd600',
  });
});

test('an icon of scale 0 marks a label-only point', async () => {
  expect(await importInlineStyle('<IconStyle><scale>0</scale></IconStyle>')).toEqual({
    hasIcon: false,
  });
});

test('an inline style overrides only its own values of a shared style', async () => {
  const inlineStyle = '<Style><LineStyle><width>4</width></LineStyle></Style>';

  const [style] = await importStyles(
    buildLineStyle('road', RED) + buildStyledLine('road', inlineStyle),
  );

  expect(style).toMatchObject({ stroke: '#ff0000', strokeWidth: 4 });
});

test('a StyleMap can hold its style inline', async () => {
  const [style] = await importStyles(
    buildStyleMap('map', buildLineStyle('', RED)) + buildStyledLine('map'),
  );

  expect(style.stroke).toBe('#ff0000');
});

test("Google Earth's cascading styles are resolved", async () => {
  const cascadingStyle = `<gx:CascadingStyle kml:id="managed"><Style><LineStyle><color>${RED}</color></LineStyle></Style></gx:CascadingStyle>`;
  const styleMap = buildStyleMap('map', '<styleUrl>#managed</styleUrl>');

  const [style] = await importStyles(cascadingStyle + styleMap + buildStyledLine('map'));

  expect(style.stroke).toBe('#ff0000');
});

test('merged documents that repeat an id keep their own styles', async () => {
  const buildDocument = (color) =>
    `<Document>${buildStyledLine('road')}${buildLineStyle('road', color)}</Document>`;

  const styles = await importStyles(buildDocument(RED) + buildDocument(BLUE));

  expect(styles.map(({ stroke }) => stroke)).toEqual(['#ff0000', '#0000ff']);
});

test('equal styles under different ids share one entry', async () => {
  const body = ['a', 'b', 'c'].map((id) => buildLineStyle(id, RED) + buildStyledLine(id)).join('');

  expect((await importTestDocument(body)).styles).toHaveLength(1);
});

test('a circular reference is reported as a missing style', async () => {
  const layer = await importTestDocument(
    buildStyleMap('map', '<styleUrl>#map</styleUrl>') + buildStyledLine('map'),
  );

  expect(layer.noticeCounts).toEqual({ missingStyle: 1 });
});

test('the main colour is the one that most features have', async () => {
  const styles = buildLineStyle('red', RED) + buildLineStyle('blue', BLUE);

  const layer = await importTestDocument(
    styles + buildStyledLine('red') + buildStyledLine('blue').repeat(2),
  );

  expect(layer.mainColor).toBe('#0000ff');
});

test.each(['0000ff', 'f0000ff', '0xff0000ff', '#ff0000'])('the colour %s is red', async (color) => {
  const style = await importInlineStyle(`<LineStyle><color>${color}</color></LineStyle>`);

  expect(style.stroke).toBe('#ff0000');
});

test('a width and a scale can have a decimal comma', async () => {
  const style = await importInlineStyle(
    '<LineStyle><width>2,5</width></LineStyle><IconStyle><scale>0,8</scale></IconStyle>',
  );

  expect(style).toEqual({ strokeWidth: 2.5 });
});

test('a pin of Google Earth on the web has the colour in its address', async () => {
  const href = 'https://earth.google.com/earth/rpc/cc/icon?color=1976d2&amp;id=2000';

  const style = await importInlineStyle(`<IconStyle><Icon><href>${href}</href></Icon></IconStyle>`);

  expect(style.pointColor).toBe('#1976d2');
});

test.each([
  ['a colour does not switch the fill on', `<color>${BLUE}</color>`, 0],
  ['the fill is switched on with its shared opacity', '<fill>1</fill>', 0.5],
])('in an inline style, %s', async (_, inlineValues, expected) => {
  const [style] = await importStyles(
    '<Style id="stand"><PolyStyle><color>800000ff</color><fill>0</fill></PolyStyle></Style>' +
      buildStyledLine('stand', `<Style><PolyStyle>${inlineValues}</PolyStyle></Style>`),
  );

  expect(style.fillOpacity).toBe(expected);
});

test.each([
  ['a second inline style', `<Style><PolyStyle/></Style>${buildLineStyle('', RED)}`],
  [
    'an inline cascading style',
    `<gx:CascadingStyle>${buildLineStyle('', RED)}</gx:CascadingStyle>`,
  ],
])('%s is applied', async (_, inlineStyles) => {
  const [style] = await importStyles(buildPlacemark('Road', inlineStyles + LINE));

  expect(style.stroke).toBe('#ff0000');
});

test('an id that is defined again keeps its earlier style for earlier placemarks', async () => {
  const body = [RED, BLUE].map((color) => buildLineStyle('road', color) + buildStyledLine('road'));

  const styles = await importStyles(body.join(''));

  expect(styles.map(({ stroke }) => stroke)).toEqual(['#ff0000', '#0000ff']);
});

test('a reference can have percent escapes', async () => {
  const [style] = await importStyles(
    buildLineStyle('haul road', RED) + buildStyledLine('haul%20road'),
  );

  expect(style.stroke).toBe('#ff0000');
});
