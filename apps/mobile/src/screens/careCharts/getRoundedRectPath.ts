export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** SVG path data. Joined into one path, hundreds of cells cost one native view instead of one each. */
export function getRoundedRectPath({ x, y, width, height }: Bounds, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}
