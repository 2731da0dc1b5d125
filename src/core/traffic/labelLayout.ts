import { BoxIndex, type Box } from './boxIndex';
import { formatAltitudeLabel, formatCallsign } from './format';
import type { Point } from './geometry';
import { getScreenPoint, type Marker } from './projection';

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;
export const SELECTION_RADIUS = 15;
/** The advance of IBM Plex Mono, which is also at least the mean advance of an altitude in Inter. */
const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.6;
const LABEL_PADDING = 3;
const LABEL_HEIGHT = 2 * LABEL_LINE_HEIGHT;
const LABEL_SPACING = 3;
const MAX_LABEL_COUNT = 16;
/** Bounds the work of one update. */
const MAX_CANDIDATE_COUNT = 80;

/** The directions from a marker in which its label can be, in order of preference. */
const SLOTS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1.2 },
  { x: 0, y: 1.2 },
  { x: 1, y: -0.6 },
  { x: -1, y: -0.6 },
  { x: 1, y: 0.6 },
  { x: -1, y: 0.6 },
];

export type Label = {
  marker: Marker;
  callsign: string;
  altitude: string;
  slot: Point;
  /** From the marker to the center of the label, along the screen's axes. */
  offset: Point;
  box: Box;
};

export type LabelLayoutOptions = {
  headingDeg: number;
  /** Labels stay within this distance of the center. */
  radius: number;
  markerSize: number;
  /** Parts of the scope that no label may cover. */
  reservedBoxes: Box[];
  selectedId: string | null;
  /** A label keeps its previous slot while that is free. */
  previousLabels: Label[];
};

function isWithinRadius({ x, y, width, height }: Box, radius: number): boolean {
  return Math.hypot(Math.abs(x) + width / 2, Math.abs(y) + height / 2) <= radius;
}

function expandBox({ x, y, width, height }: Box, margin: number): Box {
  return { x, y, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the marker's label in its first slot that is on the scope and free of `obstacles`. */
function fitLabel(marker: Marker, obstacles: BoxIndex, options: LabelLayoutOptions): Label | null {
  const callsign = formatCallsign(marker.estimate.target);
  const altitude = formatAltitudeLabel(marker.estimate.target);
  const width = Math.max(callsign.length, altitude.length) * CHARACTER_WIDTH + LABEL_PADDING;
  const markerRadius = marker.id === options.selectedId ? SELECTION_RADIUS : options.markerSize / 2;
  const gap = markerRadius + LABEL_SPACING;
  const anchor = getScreenPoint(marker, options.headingDeg);
  const previousSlot = options.previousLabels.find((label) => label.marker.id === marker.id)?.slot;

  for (const slot of previousSlot ? [previousSlot, ...SLOTS] : SLOTS) {
    const offset = { x: slot.x * (gap + width / 2), y: slot.y * (gap + LABEL_HEIGHT / 2) };
    const box = { x: anchor.x + offset.x, y: anchor.y + offset.y, width, height: LABEL_HEIGHT };
    if (!obstacles.hasOverlap(box) && isWithinRadius(box, options.radius)) {
      return { marker, callsign, altitude, slot, offset, box };
    }
  }
  return null;
}

/** Labels the selected marker, then the others in their order. One without a free slot is skipped. */
export function layOutLabels(markers: Marker[], options: LabelLayoutOptions): Label[] {
  const { headingDeg, markerSize, reservedBoxes, selectedId } = options;
  const candidates = [
    ...markers.filter(({ id }) => id === selectedId),
    ...markers.filter(({ id, estimate }) => id !== selectedId && !estimate.target.onGround),
  ].slice(0, MAX_CANDIDATE_COUNT);
  const obstacles = new BoxIndex(reservedBoxes);
  for (const marker of markers) {
    const { x, y } = getScreenPoint(marker, headingDeg);
    const size = marker.id === selectedId ? 2 * SELECTION_RADIUS : markerSize;
    obstacles.addBox({ x, y, width: size, height: size });
  }

  const labels: Label[] = [];
  for (const marker of candidates) {
    let label = fitLabel(marker, obstacles, options);
    // The selected or nearest target is labeled even where its label covers other markers.
    if (marker === candidates[0]) label ??= fitLabel(marker, new BoxIndex(reservedBoxes), options);
    if (!label) continue;
    labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
    obstacles.addBox(expandBox(label.box, LABEL_SPACING));
  }
  return labels;
}
