// A box is any object with `left`, `top`, `right` and `bottom`, in pixels.

export const getWidth = box => box.right - box.left;
export const getHeight = box => box.bottom - box.top;
export const getCenterX = box => (box.left + box.right) / 2;
export const getCenterY = box => (box.top + box.bottom) / 2;

/** The length that two boxes share along the x axis; negative when there is a gap. */
export function getOverlapX(a, b) {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** The length that two boxes share along the y axis; negative when there is a gap. */
export function getOverlapY(a, b) {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function isSameRow(a, b) {
  return getOverlapY(a, b) > 0.5 * Math.min(getHeight(a), getHeight(b));
}

export function getBoundingBox(boxes) {
  return {
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
}

export function expandBox(box, marginX, marginY = marginX) {
  return {
    left: box.left - marginX,
    top: box.top - marginY,
    right: box.right + marginX,
    bottom: box.bottom + marginY,
  };
}
