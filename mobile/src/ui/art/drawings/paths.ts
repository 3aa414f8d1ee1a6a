// Every closed path here runs clockwise, so that overlapping ones in a single fill join up and leave no hole.

export function oval(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function circle(x: number, y: number, radius: number): string {
  return oval(x, y, radius, radius);
}

export function box(left: number, top: number, width: number, height: number, radius: number): string {
  const [right, bottom] = [left + width, top + height];
  const corner = `a${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}${corner} ${radius} ${radius}`,
    `V${bottom - radius}${corner} ${-radius} ${radius}`,
    `H${left + radius}${corner} ${-radius} ${-radius}`,
    `V${top + radius}${corner} ${radius} ${-radius}Z`,
  ].join('');
}

export function sparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

export function star(x: number, y: number, radius: number): string {
  const corners = Array.from({ length: 10 }, (_, index) => {
    const reach = index % 2 === 0 ? radius : radius / 2;
    return pointOnOval(x, y, reach, reach, index / 10);
  });
  return `M${corners.join('L')}Z`;
}

/** An oval with a scalloped edge: a treetop or a rosette. */
export function puff(x: number, y: number, radiusX: number, radiusY: number, scallops: number): string {
  const bulge = (((radiusX + radiusY) * 1.85) / scallops).toFixed(2);
  const corners = Array.from({ length: scallops + 1 }, (_, index) =>
    pointOnOval(x, y, radiusX, radiusY, (index + 0.5) / scallops),
  );
  return `M${corners.join(`A${bulge} ${bulge} 0 0 1 `)}Z`;
}

export function dashedRing(radius: number, dashes: number): string {
  const point = (dash: number): string => pointOnOval(0, 0, radius, radius, dash / dashes);
  return Array.from(
    { length: dashes },
    (_, dash) => `M${point(dash)}A${radius} ${radius} 0 0 1 ${point(dash + 0.5)}`,
  ).join('');
}

/** `turns` counts clockwise from the top. */
function pointOnOval(x: number, y: number, radiusX: number, radiusY: number, turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${(x + radiusX * Math.sin(angle)).toFixed(2)} ${(y - radiusY * Math.cos(angle)).toFixed(2)}`;
}
