export const MAP_TOURS = [];
