// A homography is a 3 by 3 matrix, stored as nine numbers in row-major order.

export function createTranslation(x, y) {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(scaleX, scaleY = scaleX) {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createRotation(radians) {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

function multiplyPair(a, b) {
  return a.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return a[row] * b[column] + a[row + 1] * b[column + 3] + a[row + 2] * b[column + 6];
  });
}

/** Multiplies homographies; the last one is applied to a point first. */
export function composeHomographies(...homographies) {
  return homographies.reduce(multiplyPair);
}

/** Returns the adjugate, which is the inverse up to a scale factor that homographies ignore. */
export function invertHomography([a, b, c, d, e, f, g, h, i]) {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
}

export function transformPoint([a, b, c, d, e, f, g, h, i], { x, y }) {
  const scale = 1 / (g * x + h * y + i);
  return { x: (a * x + b * y + c) * scale, y: (d * x + e * y + f) * scale };
}
