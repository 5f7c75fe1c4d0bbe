import { isSameSize, type Size } from '@outboard/protocol';

/** IddCx refuses a monitor with more modes. */
const MAX_MODE_COUNT = 100;

/** What the driver's `vdd_settings.xml` must offer. */
export interface DriverRequirement {
  sizes: Size[];
  monitorCount: number;
}

// The driver reads elements by name and ignores their nesting, and so do these patterns. Editing
// the text, not a parsed tree, leaves the user's comments and formatting as they are.
const COMMENT = /<!--.*?-->/gs;
const SIZE = /<width>\s*(\d+)\s*<\/width>\s*<height>\s*(\d+)\s*<\/height>/g;
const MONITOR_COUNT = /<count>\s*(\d+)\s*<\/count>/;

export function listSizes(xml: string): Size[] {
  return [...maskComments(xml).matchAll(SIZE)].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
}

export function listMissingSizes(xml: string, sizes: Size[]): Size[] {
  const listedSizes = listSizes(xml);
  return sizes.filter((size) => !listedSizes.some((listed) => isSameSize(listed, size)));
}

/** Returns `xml` with what `requirement` needs added. Removes nothing. */
export function addRequirement(xml: string, requirement: DriverRequirement): string {
  const sizes = listMissingSizes(xml, requirement.sizes);
  const result = raiseMonitorCount(addSizes(xml, sizes), requirement.monitorCount);
  if (sizes.length > 0 && countModes(result) > MAX_MODE_COUNT) {
    throw new Error(
      `The Virtual Display Driver holds at most ${MAX_MODE_COUNT} modes. ` +
        'Remove unused resolutions or refresh rates in Virtual Driver Control.',
    );
  }
  return result;
}

function addSizes(xml: string, sizes: Size[]): string {
  const index = maskComments(xml).indexOf('</resolutions>');
  if (index < 0) throw new Error('vdd_settings.xml has no <resolutions> element');
  const elements = sizes.map(
    ({ width, height }) =>
      `    <resolution><width>${width}</width><height>${height}</height>` +
      '<refresh_rate>60</refresh_rate></resolution>\r\n    ',
  );
  return xml.slice(0, index) + elements.join('') + xml.slice(index);
}

function raiseMonitorCount(xml: string, monitorCount: number): string {
  const match = MONITOR_COUNT.exec(maskComments(xml));
  if (!match) throw new Error('vdd_settings.xml has no <count> element');
  const element = `<count>${Math.max(monitorCount, Number(match[1]))}</count>`;
  return xml.slice(0, match.index) + element + xml.slice(match.index + match[0].length);
}

/** Each global refresh rate applies to every size. */
function countModes(xml: string): number {
  const countElements = (name: string): number => maskComments(xml).split(`<${name}>`).length - 1;
  return countElements('refresh_rate') + countElements('g_refresh_rate') * listSizes(xml).length;
}

/** Replaces comments with spaces, which keeps every index valid. */
function maskComments(xml: string): string {
  return xml.replace(COMMENT, (comment) => ' '.repeat(comment.length));
}
