export const remindersFeature = {};
