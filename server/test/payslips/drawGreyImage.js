/** Creates a white grey image that is black wherever `isInk(x, y)` holds. */
export function drawGreyImage(width, height, isInk) {
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    isInk(index % width, Math.floor(index / width)) ? 0 : 255,
  );
  return { pixels, width, height };
}
