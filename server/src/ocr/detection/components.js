/**
 * Finds the 8-connected components of the non-zero pixels of `mask`. Each has its bounding box
 * and `indexes`, the offsets of its pixels.
 */
export function findComponents(mask, width) {
  const height = mask.length / width;
  const unvisited = Uint8Array.from(mask);
  const components = [];
  for (let start = 0; start < unvisited.length; start += 1) {
    if (unvisited[start] === 0) continue;
    unvisited[start] = 0;
    const component = { left: width, top: height, right: 0, bottom: 0, indexes: [start] };
    // The loop also visits the indexes that it appends: a breadth-first search.
    for (const index of component.indexes) {
      const x = index % width;
      const y = (index - x) / width;
      component.left = Math.min(component.left, x);
      component.top = Math.min(component.top, y);
      component.right = Math.max(component.right, x + 1);
      component.bottom = Math.max(component.bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row += 1) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column += 1) {
          const neighbor = row * width + column;
          if (unvisited[neighbor] !== 0) {
            unvisited[neighbor] = 0;
            component.indexes.push(neighbor);
          }
        }
      }
    }
    components.push(component);
  }
  return components;
}
