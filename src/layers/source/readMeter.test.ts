import { BYTES_PER_MB } from '../importLimits';
import { ReadMeter } from './readMeter';

test('a stream ends at 200 MB even if the archive declared less', async () => {
  const meter = new ReadMeter();
  meter.addExpectedBytes(100);
  const megabyte = new Uint8Array(BYTES_PER_MB);
  const readChunk = meter.measureStream(async () => megabyte);
  for (let count = 0; count < 200; count++) await readChunk();

  await expect(readChunk()).rejects.toMatchObject({ reason: 'contentTooLarge' });
});
