import type { Viewport } from '@/layers/style/mapCamera';

/** The height limit of a panel about something on the map. The camera keeps that above it. */
export function getDetailPanelHeight({ height }: Viewport): number {
  return Math.min(410, height * 0.62);
}

/** The height limit of a panel of layers or settings. It leaves the layers button visible. */
export function getListPanelHeight({ height, coveredTop }: Viewport): number {
  return Math.min(520, height - coveredTop - 132);
}
