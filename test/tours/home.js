export const homeTours = [];
