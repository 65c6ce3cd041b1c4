export const en = {};

export const hi = {};
