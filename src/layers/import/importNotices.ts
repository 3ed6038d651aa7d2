import { formatCount, formatNumber } from '@/domain/format';

import { IMPORT_LIMITS } from '../importLimits';
import type { RejectionReason } from '../importRejection';
import type { ImportNotice } from '../layerTypes';

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

interface NoticeDefinition {
  formatMessage(count: number): string;
  /** Why the file is rejected if it has nothing to import. The first definition that applies wins. */
  rejectionReason?: RejectionReason;
}

function defineSkipped(
  noun: string,
  cause: string,
  rejectionReason?: RejectionReason,
): NoticeDefinition {
  return {
    formatMessage: (count) => `${formatCount(count, noun)} skipped: ${cause}.`,
    rejectionReason,
  };
}

const NOTICES = {
  projectedCoordinates: defineSkipped(
    'shape',
    'the coordinates are in metres, not longitude and latitude',
    'projectedCoordinates',
  ),
  coordinatesOutOfRange: defineSkipped(
    'shape',
    'the coordinates lie outside the globe',
    'coordinatesOutOfRange',
  ),
  missingImage: defineSkipped('map image', 'not included in the file', 'missingOverlayImage'),
  unsupportedImage: defineSkipped(
    'map image',
    'only PNG and JPEG can be shown',
    'unsupportedOverlayImage',
  ),
  remoteLink: defineSkipped('link', 'data on the internet is not downloaded', 'remoteLinksOnly'),
  missingLink: defineSkipped('linked file', 'not included in the file', 'missingLinkedFiles'),
  unreadableLink: defineSkipped('linked file', 'not a KML file'),
  unreadableCoordinates: defineSkipped(
    'shape',
    'the coordinates cannot be read',
    'unreadableShapes',
  ),
  tooFewPositions: defineSkipped('shape', 'too few points to draw', 'unreadableShapes'),
  surplusPositions: {
    formatMessage: (count) =>
      `${formatCount(count, 'point')} with several positions drawn at the first one.`,
  },
  addressOnly: defineSkipped('place', 'an address without coordinates', 'addressesOnly'),
  noCoordinates: defineSkipped('place', 'no coordinates'),
  unpositionedImage: defineSkipped('map image', 'no valid position on the map'),
  surplusImage: defineSkipped(
    'map image',
    `a layer shows at most ${IMPORT_LIMITS.maxOverlayCount}`,
  ),
  unlinkedFile: defineSkipped(
    'other KML file',
    'not linked from the main file. Unzip the archive to import each one',
  ),
  Model: defineSkipped('3D model', 'the map is flat'),
  ScreenOverlay: defineSkipped('screen image', 'legends and logos are not shown'),
  PhotoOverlay: defineSkipped('photo overlay', 'only images on the ground are shown'),
  Tour: defineSkipped('tour', 'animations are not played'),
  descriptionImage: defineSkipped('picture', 'descriptions are shown as text'),
  longDescription: {
    formatMessage: (count) =>
      `${formatCount(count, 'description')} cut to ${formatNumber(IMPORT_LIMITS.maxDescriptionLength)} characters.`,
  },
  replacedIcon: {
    formatMessage: (count) => `${formatCount(count, 'point')} drawn with a dot instead of an icon.`,
  },
  missingStyle: {
    formatMessage: (count) =>
      `${formatCount(count, 'shape')} drawn in the default colours: the style is not in the file.`,
  },
  unreadableLetters: {
    formatMessage: () =>
      'Some letters were unreadable and appear as \uFFFD. Export the file as UTF-8 to keep them.',
  },
  hiddenItems: {
    formatMessage: (count) =>
      `${formatCount(count, 'item')} hidden, as in the file. Switch on the layer's folders to see more.`,
  },
} satisfies Record<string, NoticeDefinition>;

type NoticeCode = keyof typeof NOTICES;

/** Counts everything that an import skips or changes. */
export class ImportNotices {
  private readonly entries = new Map<NoticeCode, { count: number; examples: string[] }>();

  addNotice(code: NoticeCode, itemName = '', count = 1): void {
    if (count === 0) return;
    const entry = this.entries.get(code) ?? { count: 0, examples: [] };
    this.entries.set(code, entry);
    entry.count += count;
    if (itemName === '' || entry.examples.length === MAX_EXAMPLE_COUNT) return;
    const example = itemName.slice(0, MAX_EXAMPLE_LENGTH);
    if (!entry.examples.includes(example)) entry.examples.push(example);
  }

  listNotices(): ImportNotice[] {
    return this.listCodes().map((code) => {
      const entry = this.entries.get(code)!;
      return { code, ...entry, message: NOTICES[code].formatMessage(entry.count) };
    });
  }

  /** Returns the most likely cause of an import that found nothing to draw. */
  getRejectionReason(): RejectionReason {
    const definitions = this.listCodes().map((code): NoticeDefinition => NOTICES[code]);
    return (
      definitions.find(({ rejectionReason }) => rejectionReason)?.rejectionReason ?? 'noShapes'
    );
  }

  private listCodes(): NoticeCode[] {
    return (Object.keys(NOTICES) as NoticeCode[]).filter((code) => this.entries.has(code));
  }
}
