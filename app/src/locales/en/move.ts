export const move = {};
